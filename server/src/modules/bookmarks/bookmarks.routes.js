import { deleteBookmark } from './bookmarks.repository.js';
import { createBookmark, listBookmarks } from './bookmarks.service.js';

export function createBookmarkRoutes({ pool }) {
  return {
    async listBookmarks({ query: params, user }, response) {
      response.json(await listBookmarks(pool, { ...params, userId: user.id }));
    },

    async createBookmark({ body, user }, response) {
      const { bookmark, isCreated } = await createBookmark(pool, { ...body, userId: user.id });
      response.status(isCreated ? 201 : 200).json(bookmark);
    },

    async deleteBookmark({ params, user }, response) {
      await deleteBookmark(pool, { ...params, userId: user.id });
      response.status(204).end();
    },
  };
}
