import { getMemberProfile, listMemberAdvice } from './profiles.service.js';

export function createProfileRoutes({ pool }) {
  return {
    async getMemberProfile({ params, user }, response) {
      response.json(await getMemberProfile(pool, { userId: params.id, viewerId: user.id }));
    },

    async listMemberAdvice({ params, query: { cursor } }, response) {
      response.json(await listMemberAdvice(pool, { userId: params.id, cursor }));
    },
  };
}
