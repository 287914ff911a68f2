import { createPersistedStore } from './persistence';
import { useCurrentUserId } from './sessionStore';

const DEFAULT_USER_STATE = {
  queryFilters: {},
  isHelpPromptDismissed: false,
  readReceipts: [],
  cpdSelection: null,
};

/** Holds each user's changes to DEFAULT_USER_STATE. clearSession does not delete them. */
export const useUserStateStore = createPersistedStore('userState', { stateByUserId: {} });

export function getUserState(userId) {
  return { ...DEFAULT_USER_STATE, ...useUserStateStore.getState().stateByUserId[userId] };
}

function setUserState(userId, userState) {
  useUserStateStore.setState(({ stateByUserId }) => ({
    stateByUserId: { ...stateByUserId, [userId]: userState },
  }));
}

export function updateUserState(userId, changes) {
  setUserState(userId, { ...getUserState(userId), ...changes });
}

export function deleteUserState(userId) {
  setUserState(userId, undefined);
}

/** Like useState, for the current user's field `name` of DEFAULT_USER_STATE. */
export function useUserState(name) {
  const userId = useCurrentUserId();
  const value = useUserStateStore(() => getUserState(userId)[name]);
  return [value, (newValue) => updateUserState(userId, { [name]: newValue })];
}
