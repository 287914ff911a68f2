import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../store/sessionStore';
import { describeRole, getRegulatorName } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} size={60} />
        <Column isFlexible style={styles.details}>
          <Text variant="cardTitle">{user.name}</Text>
          <Text variant="caption" color="textSecondary">
            {describeRole(user)}
          </Text>
          <Row>
            <Badge
              tone="info"
              icon="shield-checkmark"
              label={joinDetails(t('enums.UserStatus.verified'), getRegulatorName(user))}
            />
          </Row>
        </Column>
        <TextButton
          label={t('common.edit')}
          aria-label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { gap: 2 } });
