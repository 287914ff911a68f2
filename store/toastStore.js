import { create } from 'zustand';

export const useToastStore = create(() => ({ toast: null }));

/** @param {{ label: string, onPress: () => void }} [action] */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
