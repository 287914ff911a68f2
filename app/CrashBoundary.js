import { useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { refreshCurrentUser } from '../api/account';
import { ignoreRequestError } from '../api/http/RequestError';
import { eraseSavedCache } from '../api/persistence/savedCache';
import { useServices } from '../context/ServicesContext';
import { getIsOnline } from '../store/connectivityStore';
import { useSessionStore } from '../store/sessionStore';
import { deleteUserState } from '../store/userStateStore';
import { CrashScreen } from './CrashScreen';

/**
 * Saved data can cause a crash, so this refetches the user, and Restart erases the cache. The server
 * has no copy of the user state, so only a repeated Restart erases it. Drafts are never erased.
 */
export function CrashBoundary({ children }) {
  const { crashReporter } = useServices();
  const hasRestartedRef = useRef(false);

  function handleCrash(error) {
    crashReporter.captureError(error);
    if (useSessionStore.getState().token) {
      refreshCurrentUser().catch(ignoreRequestError);
    }
  }

  // The cache cannot be refetched offline, so the first offline Restart keeps it.
  function handleRestart() {
    const { user } = useSessionStore.getState();
    if (user && (getIsOnline() || hasRestartedRef.current)) {
      eraseSavedCache();
    }
    if (user && hasRestartedRef.current) {
      deleteUserState(user.id);
    }
    hasRestartedRef.current = true;
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash} onReset={handleRestart}>
      {children}
    </ErrorBoundary>
  );
}
