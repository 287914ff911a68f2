import { useEffect } from 'react';
import { useCategories } from '../api/categories';
import { buildCategoryOptions } from '../utils/labels';

/** Returns a category filter's options, and clears its `value` when that category is deleted. */
export function useCategoryFilterOptions({ value, onChange }) {
  const { data: categories } = useCategories();
  const isDeleted = value !== undefined && categories?.every(({ id }) => id !== value);

  useEffect(() => {
    if (isDeleted) {
      onChange(undefined);
    }
  }, [isDeleted, onChange]);

  return buildCategoryOptions(categories);
}
