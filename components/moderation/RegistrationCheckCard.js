import { useTranslation } from 'react-i18next';
import { useConfirmRegistration } from '../../api/writes/moderation';
import { useOpenSheet } from '../../context/SheetContext';
import { formatDate } from '../../utils/dates';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { RegisterButton } from './RegisterButton';
import { RegistrationNumberRow } from './RegistrationNumberRow';
import { UserHeading } from './UserHeading';
import { UserStatusSheet } from './UserStatusSheet';
import { VerificationSheet } from './VerificationSheet';

function CheckButtons({ user }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const confirmRegistration = useConfirmRegistration(user);
  const confirmationSheet = (
    <VerificationSheet textKey="moderation.confirm" user={user} onConfirm={confirmRegistration} />
  );

  return (
    <Column>
      <RegisterButton user={user} />
      <ButtonRow>
        {user.role !== 'moderator' && (
          <Button
            label={t('moderation.suspend.submit')}
            variant="secondary"
            isCompact
            isWrite
            onPress={() => openSheet(<UserStatusSheet user={user} action="suspend" />)}
          />
        )}
        <Button
          label={t('moderation.confirm.action')}
          isCompact
          isWrite
          onPress={() => openSheet(confirmationSheet)}
        />
      </ButtonRow>
    </Column>
  );
}

export function RegistrationCheckCard({ user }) {
  const { t } = useTranslation();

  return (
    <Card role="group" aria-label={user.name}>
      <Row>
        {user.isNameBeingChecked ? (
          <Badge tone="warning" icon="create" label={t('moderation.checks.nameChange')} />
        ) : (
          <Badge icon="calendar" label={t('moderation.checks.annual')} />
        )}
      </Row>
      <UserHeading user={user} />
      {user.isNameBeingChecked && (
        <DetailRow isCompact label={t('moderation.verifiedAs')} value={user.verifiedName} />
      )}
      <RegistrationNumberRow user={user} />
      <DetailRow
        isCompact
        label={t('moderation.checks.lastChecked')}
        value={formatDate(user.registrationCheckedAt)}
      />
      {user.canConfirm ? (
        <CheckButtons user={user} />
      ) : (
        <Notice tone="info" icon="shield" message={t('moderation.checks.ownRegistration')} />
      )}
    </Card>
  );
}
