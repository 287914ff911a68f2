import { createPersistedStore } from './persistence';

const SIGNED_OUT_STATE = { token: null, user: null, isLocked: false };

// The user is saved here, so that the app launches offline. The token is saved in secure storage.
export const useSessionStore = createPersistedStore('session', SIGNED_OUT_STATE, {
  partialize: ({ user }) => ({ user }),
});

export function setSession({ token, user }) {
  useSessionStore.setState({ token, user, isLocked: false });
}

export function clearSession() {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

export function isSignedInAs(userId) {
  return useSessionStore.getState().user?.id === userId;
}

/** Ignores a `user` whose response arrives after that account signed out. */
export function setCurrentUser(user) {
  if (isSignedInAs(user.id)) {
    useSessionStore.setState({ user });
  }
}

export function setSessionLocked(isLocked) {
  useSessionStore.setState({ isLocked });
}

export function useCurrentUser() {
  return useSessionStore((state) => state.user);
}

export function useCurrentUserId() {
  return useSessionStore((state) => state.user?.id);
}

export function useIsVerified() {
  return useSessionStore((state) => state.user?.status === 'verified');
}

export function useIsModerator() {
  return useSessionStore((state) => state.user?.role === 'moderator');
}

export function useIsSessionLocked() {
  return useSessionStore((state) => state.isLocked);
}
