import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useCurrentUser } from '../../store/sessionStore';
import { describeRole, getRegulatorName } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { NameCheckBadge } from '../content/NameCheckBadge';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { useHasLargeText } from '../ui/fontScale';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

// Below this window width at fontScale 1, a long word does not fit between the avatar and Edit.
const MIN_SINGLE_ROW_WIDTH = 350;

function ProfileDetails({ user, isFlexible }) {
  const { t } = useTranslation();
  return (
    <Column isFlexible={isFlexible} style={styles.details}>
      <Text variant="cardTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {user.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {describeRole(user)}
      </Text>
      <Row>
        {user.isNameBeingChecked ? (
          <NameCheckBadge />
        ) : (
          <Badge
            tone="info"
            icon="shield-checkmark"
            label={joinDetails(t('enums.UserStatus.verified'), getRegulatorName(user))}
          />
        )}
      </Row>
    </Column>
  );
}

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isStacked = useHasLargeText(MIN_SINGLE_ROW_WIDTH);

  return (
    <Card>
      <Row gap="md" isSpread>
        <Avatar user={user} size={60} />
        {!isStacked && <ProfileDetails user={user} isFlexible />}
        <TextButton
          label={t('common.edit')}
          aria-label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Row>
      {isStacked && <ProfileDetails user={user} />}
    </Card>
  );
}

const styles = StyleSheet.create({ details: { gap: 2 } });
