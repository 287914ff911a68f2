import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUserId } from '../../store/sessionStore';
import { Button } from '../ui/Button';

const UNUSABLE_STATUSES = ['withdrawn', 'hidden', 'removed'];

/** Opens NewQuery with `initialValues`. Renders for `askerId` when `status` is in UNUSABLE_STATUSES. */
export function AskAgainButton({ status, askerId, initialValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAsker = askerId === useCurrentUserId();
  if (!isAsker || !UNUSABLE_STATUSES.includes(status)) {
    return null;
  }

  return (
    <Button
      label={t('notices.askAgain')}
      variant="secondary"
      icon="refresh"
      isCompact
      onPress={() => navigation.navigate('NewQuery', { initialValues })}
    />
  );
}
