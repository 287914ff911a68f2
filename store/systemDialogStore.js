// Android reports AppState 'background' under a share sheet or a permission prompt, where iOS
// reports 'inactive'. `openedAt` distinguishes such a dialog from leaving the app.
import { Platform } from 'react-native';
import { create } from 'zustand';

const useSystemDialogStore = create(() => ({ openedAt: null }));

/** An adapter calls this immediately before it opens a system dialog. */
export function recordSystemDialog() {
  if (Platform.OS === 'android') {
    useSystemDialogStore.setState({ openedAt: Date.now() });
  }
}

export function clearSystemDialog() {
  useSystemDialogStore.setState({ openedAt: null });
}

/** Returns null when no dialog is recorded. */
export function getSystemDialogAgeMs() {
  const { openedAt } = useSystemDialogStore.getState();
  return openedAt === null ? null : Math.abs(Date.now() - openedAt);
}
