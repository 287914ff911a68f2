import { listPostChanges } from './posts.service.js';

export function createPostRoutes({ pool }) {
  return {
    async listPostChanges({ body, user }, response) {
      const items = await listPostChanges(pool, { targets: body.targets, viewerId: user.id });
      response.json({ items });
    },
  };
}
