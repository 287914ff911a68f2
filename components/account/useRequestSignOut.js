import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useSignOut } from '../../hooks/useSignOut';
import { countUserDrafts } from '../../store/draftStore';
import { useCurrentUserId } from '../../store/sessionStore';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** Returns a function that signs out, after a confirmation when draftCount is positive. */
export function useRequestSignOut() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const signOut = useSignOut();
  const userId = useCurrentUserId();

  return function requestSignOut() {
    const draftCount = countUserDrafts(userId);
    if (draftCount === 0) {
      signOut();
      return;
    }
    openSheet(
      <ConfirmSheet
        icon="log-out"
        tone="warning"
        title={t('auth.signOut.title')}
        message={t('auth.signOut.draftWarning', { count: draftCount })}
        confirmLabel={t('auth.signOut.action')}
        isWrite={false}
        onConfirm={signOut}
      />,
    );
  };
}
