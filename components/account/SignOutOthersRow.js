import { useTranslation } from 'react-i18next';
import { useSignOutOtherSessions } from '../../api/writes/auth';
import { useOpenSheet } from '../../context/SheetContext';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { ActionRow } from '../ui/ActionRow';

function SignOutOthersSheet() {
  const { t } = useTranslation();
  const signOutOtherSessions = useSignOutOtherSessions();
  return (
    <ConfirmSheet
      icon="phone-portrait"
      tone="warning"
      title={t('auth.signOutOthers.title')}
      message={t('auth.signOutOthers.message')}
      confirmLabel={t('auth.signOutOthers.confirm')}
      successMessage={t('auth.signOutOthers.done')}
      onConfirm={signOutOtherSessions}
    />
  );
}

export function SignOutOthersRow() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <ActionRow
      icon="phone-portrait-outline"
      label={t('auth.signOutOthers.action')}
      description={t('auth.signOutOthers.hint')}
      isWrite
      onPress={() => openSheet(<SignOutOthersSheet />)}
    />
  );
}
