import { t } from '../i18n';
import { deleteUserDrafts } from './draftStore';
import { setPreferences } from './preferenceStore';
import { clearSession, isSignedInAs } from './sessionStore';
import { hideToast, showToast } from './toastStore';
import { deleteUserState } from './userStateStore';

/** Unlike clearSession alone, which handles expiry, this also erases the drafts and the app lock. */
export function eraseLocalAccount(userId) {
  if (isSignedInAs(userId)) {
    setPreferences({ isAppLockEnabled: false });
    clearSession();
    hideToast();
  }
  deleteUserDrafts(userId);
  deleteUserState(userId);
}

export function handleAccountDeletion(userId) {
  eraseLocalAccount(userId);
  showToast(t('profile.deletion.done'));
}
