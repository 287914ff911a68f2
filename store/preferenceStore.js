import { createPersistedStore } from './persistence';

export const APPEARANCES = ['system', 'light', 'dark'];

export const usePreferenceStore = createPersistedStore('preferences', {
  appearance: 'system',
  isAppLockEnabled: false,
  hasRequestedPushPermission: false,
});

export function setPreferences(preferences) {
  usePreferenceStore.setState(preferences);
}
