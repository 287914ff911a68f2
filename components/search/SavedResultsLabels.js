import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

export function SavedResultsHeading({ matchCount, totalCount }) {
  const { t } = useTranslation();
  const caption =
    matchCount === totalCount
      ? t('search.saved.entryCount', { count: totalCount })
      : t('search.saved.matchCount', { matchCount, count: totalCount });
  return (
    <SectionHeading title={t('common.saved.title')} caption={caption} style={styles.heading} />
  );
}

export function SavedResultsFootnote() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" isCentered style={styles.footnote}>
      {t('search.saved.footnote')}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.md },
  footnote: { paddingTop: SPACING.md },
});
