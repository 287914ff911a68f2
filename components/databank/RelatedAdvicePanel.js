import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRelatedEntries } from '../../api/databank';
import { SPACING } from '../../constants/theme';
import { useSearchText } from '../../hooks/useSearchText';
import { describeLeadingNotice } from '../../utils/advice';
import { joinLabel } from '../../utils/text';
import { NoticeExcerpt } from '../notices/NoticeExcerpt';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_ENTRY_COUNT = 3;

/** Lists the entries related to the title that is being typed in the surrounding form. */
export function RelatedAdvicePanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchText = useSearchText(useWatch({ name: 'title' }));
  const entries = useRelatedEntries({ searchText, keepsPrevious: true }).slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0) {
    return null;
  }

  return (
    <Card background="successSoft" border="successSoft" style={styles.panel}>
      <Row>
        <Icon name="library" size={16} color="success" />
        <Text role="heading" variant="label" color="success">
          {t('databank.relatedInForm')}
        </Text>
      </Row>
      {entries.map(({ id: entryId, title, notices }) => (
        <Touchable
          key={entryId}
          aria-label={joinLabel(title, describeLeadingNotice({ notices }))}
          onPress={() => navigation.navigate('EntryDetail', { entryId })}
        >
          <Row isSpread style={styles.entry}>
            <Text variant="bodySmall">{title}</Text>
            <Icon name="chevron-forward" size={16} />
          </Row>
          <NoticeExcerpt notices={notices} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: 6 },
  entry: { paddingVertical: SPACING.xs },
});
