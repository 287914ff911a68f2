import { useTranslation } from 'react-i18next';
import { getRegulatorName } from '../../utils/labels';
import { DetailRow } from '../ui/DetailRow';

export function RegistrationNumberRow({ user }) {
  const { t } = useTranslation();
  return (
    <DetailRow
      isCompact
      label={t('moderation.applicants.number', { regulator: getRegulatorName(user) })}
      value={user.registrationNumber}
    />
  );
}
