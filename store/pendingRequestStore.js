import { create } from 'zustand';

/** Holds `{ variables, hasOwnProgress }` for each request that useAction has in flight. */
export const usePendingRequestStore = create(() => ({ requestByKey: {} }));

export function isRequestPending(requestKey) {
  return requestKey in usePendingRequestStore.getState().requestByKey;
}

export function addPendingRequest(requestKey, request) {
  usePendingRequestStore.setState(({ requestByKey }) => ({
    requestByKey: { ...requestByKey, [requestKey]: request },
  }));
}

export function removePendingRequest(requestKey) {
  const requestByKey = { ...usePendingRequestStore.getState().requestByKey };
  delete requestByKey[requestKey];
  usePendingRequestStore.setState({ requestByKey });
}

export function usePendingRequest(requestKey) {
  return usePendingRequestStore((state) => state.requestByKey[requestKey]);
}

export function useNeedsProgressToast() {
  return usePendingRequestStore((state) =>
    Object.values(state.requestByKey).some((request) => !request.hasOwnProgress),
  );
}
