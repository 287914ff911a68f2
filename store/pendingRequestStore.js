import { create } from 'zustand';

/** Holds `{ variables }` for each request that useAction has in flight. */
export const usePendingRequestStore = create(() => ({ requestByKey: {} }));

export function isRequestPending(requestKey) {
  return requestKey in usePendingRequestStore.getState().requestByKey;
}

export function addPendingRequest(requestKey, variables) {
  usePendingRequestStore.setState(({ requestByKey }) => ({
    requestByKey: { ...requestByKey, [requestKey]: { variables } },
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

export function useHasPendingRequest() {
  return usePendingRequestStore((state) => Object.keys(state.requestByKey).length > 0);
}
