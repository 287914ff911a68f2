import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/writes/account';
import { useCloseSheet, useOpenSheet } from '../../context/SheetContext';
import { useCurrentUser } from '../../store/sessionStore';
import { ContactRow } from '../about/ContactRow';
import { ExportCpdRow } from '../cpd/ExportCpdRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { ActionRow, NavigationRow } from '../ui/ActionRow';
import { Text } from '../ui/Text';

const AUTHOR_STATUSES = ['verified', 'suspended'];

function DeleteAccountSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const deleteAccount = useDeleteAccount();
  const { status } = useCurrentUser();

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
      onConfirm={deleteAccount}
    >
      {AUTHOR_STATUSES.includes(status) && (
        <>
          <ExportCpdRow isBeforeDeletion />
          <Text color="textSecondary">{t('profile.deletion.postErasure')}</Text>
          <ContactRow />
        </>
      )}
      {status === 'verified' && (
        <NavigationRow
          label={t('profile.deletion.reviewPosts')}
          icon="documents-outline"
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
