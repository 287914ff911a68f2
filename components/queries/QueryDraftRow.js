import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getDraft, useDraftStore } from '../../store/draftStore';
import { useCurrentUserId } from '../../store/sessionStore';
import { joinLabel, replaceLineBreaks } from '../../utils/text';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function QueryDraftRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const draftTitle = useDraftStore(() => getDraft(userId, 'query:new')?.title);
  if (draftTitle === undefined) {
    return null;
  }

  const title = replaceLineBreaks(draftTitle).trim() || t('queries.draft.untitled');
  return (
    <Card
      aria-label={joinLabel(t('queries.draft.label'), title)}
      border="borderStrong"
      style={styles.card}
      onPress={() => navigation.navigate('NewQuery')}
    >
      <Row>
        <Icon name="create-outline" size={18} color="textSecondary" />
        <Text variant="bodySmall" numberOfLines={1} style={styles.text}>
          <Text variant="label">{t('queries.draft.label')}</Text> · {title}
        </Text>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, paddingVertical: SPACING.sm, borderStyle: 'dashed' },
  text: { flex: 1 },
});
