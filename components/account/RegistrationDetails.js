import { useTranslation } from 'react-i18next';
import { describeRegistration } from '../../utils/labels';
import { DetailRow } from '../ui/DetailRow';
import { Group } from '../ui/Group';

/** `children` are further rows. */
export function RegistrationDetails({ user, children }) {
  const { t } = useTranslation();
  return (
    <Group>
      <DetailRow label={t('auth.fields.shortName')} value={user.name} />
      <DetailRow
        label={t('auth.fields.profession')}
        value={t(`enums.Profession.${user.profession}`)}
      />
      <DetailRow label={t('auth.fields.registration')} value={describeRegistration(user)} />
      <DetailRow
        label={t('common.careSetting')}
        value={t(`enums.CareSetting.${user.careSetting}`)}
      />
      <DetailRow label={t('auth.fields.specialty')} value={user.specialty} />
      {children}
    </Group>
  );
}
