import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCategories } from '../../api/categories';
import { useSubscribedCategoryIds } from '../../api/categorySubscriptions';
import { SPACING } from '../../constants/theme';
import { useUserState } from '../../store/userStateStore';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

/** Invites a member without category subscriptions to add some. */
export function HelpPromptCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDismissed, setIsDismissed] = useUserState('isHelpPromptDismissed');
  const { data: categories = [] } = useCategories({ enabled: false });
  const hasCategories = categories.length > 0;
  const { data: categoryIds } = useSubscribedCategoryIds({ enabled: hasCategories });

  if (isDismissed || !hasCategories || categoryIds?.length !== 0) {
    return null;
  }
  return (
    <Card gap="xs" background="primarySoft" border="primarySoft" style={styles.card}>
      <Row isSpread>
        <Text role="heading" variant="cardTitle">
          {t('helpRequests.heading')}
        </Text>
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t('helpRequests.prompt.dismiss')}
          isAtCardEdge
          onPress={() => setIsDismissed(true)}
        />
      </Row>
      <Text variant="bodySmall">{t('helpRequests.prompt.message')}</Text>
      <TextButton
        label={t('helpRequests.choose')}
        alignSelf="flex-start"
        onPress={() => navigation.navigate('CategorySubscriptions')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm, paddingBottom: 2 } });
