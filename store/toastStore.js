import { create } from 'zustand';

/** While `openSheetCount` is positive the toast is at the top, and sheets leave `toastHeight` free. */
export const useToastStore = create(() => ({ toast: null, toastHeight: 0, openSheetCount: 0 }));

/**
 * @param {{ label: string, onPress: () => void, requestKey?: string }} [action]
 * @param {string} [title] Precedes `message`, in bold.
 */
export function showToast(message, action, title) {
  useToastStore.setState({ toast: { message, action, title } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Hides the toast if its action would repeat an earlier request of `requestKey`. */
export function hideRetryToast(requestKey) {
  if (useToastStore.getState().toast?.action?.requestKey === requestKey) {
    hideToast();
  }
}

export function setToastHeight(toastHeight) {
  useToastStore.setState({ toastHeight });
}

function changeOpenSheetCount(increment) {
  useToastStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + increment }));
}

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet() {
  changeOpenSheetCount(1);
  return () => changeOpenSheetCount(-1);
}
