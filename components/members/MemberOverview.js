import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatMonth } from '../../utils/dates';
import { describeRole, getRegulatorName } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { NameCheckBadge } from '../content/NameCheckBadge';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Statistics } from '../ui/Statistics';
import { Text } from '../ui/Text';
import { Title } from '../ui/Title';

function RegistrationStatus({ profile }) {
  const { t } = useTranslation();
  const registration = {
    regulator: getRegulatorName(profile),
    month: formatMonth(profile.registrationCheckedAt ?? profile.createdAt),
  };

  if (profile.isNameBeingChecked) {
    return (
      <>
        <NameCheckBadge />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('members.checkedUnderOtherName', registration)}
        </Text>
      </>
    );
  }
  return (
    <Badge
      tone="info"
      icon="shield-checkmark"
      label={t('members.registrationChecked', registration)}
    />
  );
}

/** Everything above a member's accepted advice. */
export function MemberOverview({ profile }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={styles.overview}>
      <Column style={styles.identity}>
        <Avatar user={profile} size={76} />
        <Title isCentered style={styles.name}>
          {profile.name}
        </Title>
        <Column style={styles.name}>
          <Text variant="bodySmall" color="textSecondary" isCentered>
            {joinDetails(
              describeRole({ profession: profile.profession }),
              t(`enums.CareSetting.${profile.careSetting}`),
            )}
          </Text>
          <Text variant="bodySmall" color="textSecondary" isCentered>
            {t('members.specialty', { specialty: profile.specialty })}
          </Text>
        </Column>
        <RegistrationStatus profile={profile} />
        {profile.isBlocked && <Badge icon="ban" label={t('members.blocked')} />}
      </Column>
      <Card>
        <Statistics
          items={[
            {
              value: profile.replyCount,
              label: t('members.replies', { count: profile.replyCount }),
            },
            { value: profile.acceptedCount, label: t('members.accepted') },
            { value: new Date(profile.createdAt).getFullYear(), label: t('members.joined') },
          ]}
        />
      </Card>
      <Text role="heading" variant="heading">
        {t('members.acceptedAdvice')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  identity: { alignItems: 'center', gap: 6 },
  name: { alignSelf: 'stretch' },
});
