import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/about/ContactRow';
import { RegistrationDetails } from '../../components/account/RegistrationDetails';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DetailRow } from '../../components/ui/DetailRow';
import { Group } from '../../components/ui/Group';
import { Notice } from '../../components/ui/Notice';
import { useCurrentUser } from '../../store/sessionStore';
import { formatDate } from '../../utils/dates';

export function RegistrationScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { isNameBeingChecked, verifiedName, registrationCheckedAt } = user;

  return (
    <Screen header={<BackHeader title={t('profile.registration.title')} />}>
      <ScrollContent>
        {isNameBeingChecked && (
          <Notice
            tone="warning"
            icon="hourglass-outline"
            message={t('profile.nameCheck.message')}
          />
        )}
        <RegistrationDetails user={user}>
          {isNameBeingChecked && (
            <DetailRow label={t('profile.registration.verifiedName')} value={verifiedName} />
          )}
          {registrationCheckedAt && (
            <DetailRow
              label={t('profile.registration.checkedAt')}
              value={formatDate(registrationCheckedAt)}
            />
          )}
        </RegistrationDetails>
        <Notice tone="info" icon="shield-checkmark" message={t('profile.registration.help')} />
        <Group>
          <ContactRow />
        </Group>
      </ScrollContent>
    </Screen>
  );
}
