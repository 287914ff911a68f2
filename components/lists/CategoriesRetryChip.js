import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCategories } from '../../api/categories';
import { Chip } from '../ui/Chip';

/** Renders while useCategories has failed and has no data. */
export function CategoriesRetryChip() {
  const { t } = useTranslation();
  const { data, errorUpdateCount, isFetching, refetch } = useCategories({ retryOnMount: false });
  if (data || errorUpdateCount === 0) {
    return null;
  }
  return (
    <Chip
      label={t('common.reloadCategories')}
      leadingIcon="refresh"
      isDisabled={isFetching}
      aria-busy={isFetching}
      style={styles.chip}
      onPress={refetch}
    />
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });
