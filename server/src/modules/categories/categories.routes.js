import { listCategories } from './categories.repository.js';
import {
  createCategory,
  deleteCategory,
  reorderCategories,
  updateCategory,
} from './categories.service.js';

export function createCategoryRoutes({ pool }) {
  return {
    async listCategories(_request, response) {
      response.json({ items: await listCategories(pool) });
    },

    async createCategory({ body, user }, response) {
      response.status(201).json(await createCategory(pool, { moderatorId: user.id, input: body }));
    },

    async updateCategory({ params, body, user }, response) {
      response.json(
        await updateCategory(pool, { categoryId: params.id, moderatorId: user.id, input: body }),
      );
    },

    async deleteCategory({ params, user }, response) {
      await deleteCategory(pool, { categoryId: params.id, moderatorId: user.id });
      response.status(204).end();
    },

    async reorderCategories({ body, user }, response) {
      response.json({ items: await reorderCategories(pool, { ...body, moderatorId: user.id }) });
    },
  };
}
