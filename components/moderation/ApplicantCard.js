import { useTranslation } from 'react-i18next';
import { useTextChangeGuard } from '../../hooks/useTextChangeGuard';
import { useClockTick } from '../../store/clockStore';
import { formatDate, formatLongAge } from '../../utils/dates';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { ApplicantButtons } from './ApplicantButtons';
import { RegisterButton } from './RegisterButton';
import { RegistrationNumberRow } from './RegistrationNumberRow';
import { UserHeading } from './UserHeading';

export function ApplicantCard({ applicant }) {
  const { t } = useTranslation();
  useClockTick();
  const { emailConfirmed, applicationVersion, previouslyRejectedAt } = applicant;
  const hasChanged = useTextChangeGuard(applicationVersion);

  return (
    <Card role="group" aria-label={applicant.name}>
      <UserHeading user={applicant} />
      {hasChanged && (
        <Notice tone="warning" icon="create" message={t('moderation.applicants.changed')} />
      )}
      <RegistrationNumberRow user={applicant} />
      <DetailRow isCompact label={t('auth.fields.email')} value={applicant.email} />
      <DetailRow
        isCompact
        label={t('moderation.emailConfirmed')}
        value={emailConfirmed ? t('common.yes') : t('common.no')}
      />
      <DetailRow
        isCompact
        label={t('moderation.applicants.applied')}
        value={formatLongAge(applicant.appliedAt)}
      />
      {previouslyRejectedAt && (
        <Notice
          tone="neutral"
          icon="arrow-undo"
          title={t('moderation.applicants.rejectedOn', { date: formatDate(previouslyRejectedAt) })}
          message={applicant.previousRejectReason}
        />
      )}
      {applicant.warnings.map((warning) => (
        <Notice
          key={warning}
          tone="warning"
          icon="warning"
          message={t(`enums.ApplicantWarning.${warning}`)}
        />
      ))}
      <Column>
        <RegisterButton user={applicant} />
        <ApplicantButtons applicant={applicant} />
      </Column>
    </Card>
  );
}
