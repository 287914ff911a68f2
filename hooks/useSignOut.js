import { revokeSession } from '../api/writes/auth';
import { useServices } from '../context/ServicesContext';
import { deleteUserDrafts } from '../store/draftStore';
import { setPreferences } from '../store/preferenceStore';
import { clearSession, useCurrentUserId } from '../store/sessionStore';
import { hideToast } from '../store/toastStore';

/** Returns a function that signs out at once, online or not, and erases the account's local data. */
export function useSignOut() {
  const { pushService, shareService } = useServices();
  const userId = useCurrentUserId();

  return function signOut() {
    // If these fail, the session expires unused, and the next sign-in takes over the device token.
    Promise.allSettled([pushService.unregister(), revokeSession()]);

    clearSession();
    hideToast();
    deleteUserDrafts(userId);
    setPreferences({ isAppLockEnabled: false });
    shareService.deleteSharedFiles();
  };
}
