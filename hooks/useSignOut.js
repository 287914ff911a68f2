import { useServices } from '../context/ServicesContext';
import { eraseLocalAccount } from '../store/localAccount';
import { useSessionStore } from '../store/sessionStore';
import { addSignedOutToken } from '../store/signedOutTokenStore';
import { startTapGuard } from '../store/tapGuardStore';

/** Returns a function that clears the local session. useSessionRevocation revokes its token. */
export function useSignOut() {
  const { pushService } = useServices();

  return function signOut() {
    const { token, user } = useSessionStore.getState();
    if (!user) {
      return;
    }
    // A failure needs no retry, because revoking the session also deletes its device token.
    Promise.allSettled([pushService.unregister()]);
    startTapGuard();
    addSignedOutToken(token);
    eraseLocalAccount(user.id);
  };
}
