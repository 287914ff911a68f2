import {
  createHubItem,
  deleteHubItem,
  getHubItem,
  searchHubItems,
  updateHubItem,
} from './hub.service.js';

export function createHubRoutes({ pool }) {
  return {
    async listHubItems({ query: params, user }, response) {
      response.json(await searchHubItems(pool, { ...params, viewerId: user.id }));
    },

    async createHubItem({ body, user }, response) {
      const { hubItem, isCreated } = await createHubItem(pool, { authorId: user.id, input: body });
      response.status(isCreated ? 201 : 200).json(hubItem);
    },

    async getHubItem({ params, user }, response) {
      response.json(await getHubItem(pool, { hubItemId: params.id, viewerId: user.id }));
    },

    async updateHubItem({ params, body, user }, response) {
      response.json(
        await updateHubItem(pool, { hubItemId: params.id, userId: user.id, input: body }),
      );
    },

    async deleteHubItem({ params, user }, response) {
      await deleteHubItem(pool, { hubItemId: params.id, userId: user.id });
      response.status(204).end();
    },
  };
}
