import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

/** The heading of a result whose `isSavedSubset` is true. */
export function SavedSubsetNotice() {
  const { t } = useTranslation();
  return (
    <Column style={styles.notice}>
      <Text role="heading" variant="heading">
        {t('common.saved.title')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('common.saved.message')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.sm } });
