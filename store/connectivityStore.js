import { create } from 'zustand';

const useConnectivityStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline) {
  useConnectivityStore.setState({ isOnline });
}

export function getIsOnline() {
  return useConnectivityStore.getState().isOnline;
}

export function useIsOnline() {
  return useConnectivityStore((state) => state.isOnline);
}
