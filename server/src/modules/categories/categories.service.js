import { createFieldError } from '../../errors.js';
import { listCategories } from './categories.repository.js';

/** `categoryId` may be null only while no category exists. */
export async function assertValidCategoryId(db, categoryId) {
  const categories = await listCategories(db);
  if (!categoryId && categories.length > 0) {
    throw createFieldError({
      name: 'categoryId',
      rule: 'required',
      message: 'is required once a category exists',
    });
  }
  if (categoryId && !categories.some(({ id }) => id === categoryId.toLowerCase())) {
    throw createFieldError({ name: 'categoryId', rule: 'exists', message: 'does not exist' });
  }
}
