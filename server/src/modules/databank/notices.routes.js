import { createNotice, eraseNotice } from './notices.service.js';

export function createNoticeRoutes({ pool }) {
  return {
    async createNotice({ params, body, user }, response) {
      const { notice, isCreated } = await createNotice(pool, {
        entryId: params.id,
        author: user,
        input: body,
      });
      response.status(isCreated ? 201 : 200).json(notice);
    },

    async eraseNotice({ params, user }, response) {
      await eraseNotice(pool, { noticeId: params.id, moderatorId: user.id });
      response.status(204).end();
    },
  };
}
