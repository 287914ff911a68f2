import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/writes/account';
import { useCloseSheet, useOpenSheet } from '../../context/SheetContext';
import { useSignOut } from '../../hooks/useSignOut';
import { useCurrentUser } from '../../store/sessionStore';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { ActionRow } from '../ui/ActionRow';
import { TextButton } from '../ui/TextButton';

function DeleteAccountSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const deleteAccount = useDeleteAccount();
  const signOut = useSignOut();
  const { status } = useCurrentUser();

  async function handleConfirm() {
    await deleteAccount();
    signOut();
    showToast(t('profile.deletion.done'));
  }

  function openMyPosts() {
    closeSheet();
    navigation.navigate('MyPosts');
  }

  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t('profile.deletion.title')}
      message={t('profile.deletion.message', { context: status })}
      confirmLabel={t('profile.deletion.confirm')}
      onConfirm={handleConfirm}
    >
      {status === 'verified' && (
        <TextButton
          label={t('profile.deletion.reviewPosts')}
          icon="documents-outline"
          alignSelf="flex-start"
          onPress={openMyPosts}
        />
      )}
    </ConfirmSheet>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <ActionRow
      icon="trash-outline"
      label={t('profile.deletion.action')}
      isDestructive
      isWrite
      onPress={() => openSheet(<DeleteAccountSheet />)}
    />
  );
}
