import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/categories';
import { Chip } from '../ui/Chip';

/** Takes the position of the category chips when the categories failed to load. */
export function CategoriesRetryChip() {
  const { t } = useTranslation();
  // A refetch on mount would clear the error that made a parent mount this chip.
  const { isLoadingError, refetch } = useCategories({ retryOnMount: false });
  if (!isLoadingError) {
    return null;
  }
  return <Chip label={t('common.reloadCategories')} leadingIcon="refresh" onPress={refetch} />;
}
