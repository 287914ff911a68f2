import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { EntryCard } from './EntryCard';

export function RelatedEntries({ entries }) {
  const { t } = useTranslation();
  if (entries.length === 0) {
    return null;
  }

  return (
    <Column gap="md" style={styles.section}>
      <Column>
        <Text role="heading" variant="heading">
          {t('databank.related')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('databank.relatedHint')}
        </Text>
      </Column>
      {entries.map((entry) => (
        <EntryCard key={entry.id} post={entry} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.xl } });
