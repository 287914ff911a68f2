import { createPersistedStore } from './persistence';

export const APPEARANCES = ['system', 'light', 'dark'];

export const usePreferenceStore = createPersistedStore('preferences', {
  appearance: 'system',
  isAppLockEnabled: false,
  // Set when a session expires with isAppLockEnabled, which only this user's next sign-in restores.
  appLockUserId: null,
  hasRequestedPushPermission: false,
});

export function setPreferences(preferences) {
  usePreferenceStore.setState(preferences);
}
