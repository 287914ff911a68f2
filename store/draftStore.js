import { createPersistedStore } from './persistence';

export const useDraftStore = createPersistedStore('drafts', { draftsByUserId: {} });

function getUserDrafts(userId) {
  return useDraftStore.getState().draftsByUserId[userId] ?? {};
}

function setUserDrafts(userId, drafts) {
  useDraftStore.setState(({ draftsByUserId }) => ({
    draftsByUserId: { ...draftsByUserId, [userId]: drafts },
  }));
}

export function getDraft(userId, draftKey) {
  return getUserDrafts(userId)[draftKey];
}

export function saveDraft(userId, draftKey, values) {
  setUserDrafts(userId, { ...getUserDrafts(userId), [draftKey]: values });
}

export function deleteDraft(userId, draftKey) {
  const drafts = { ...getUserDrafts(userId) };
  delete drafts[draftKey];
  setUserDrafts(userId, drafts);
}

export function deleteUserDrafts(userId) {
  setUserDrafts(userId, undefined);
}

export function countUserDrafts(userId) {
  return Object.keys(getUserDrafts(userId)).length;
}

export function useHasDraft(userId, draftKey) {
  return useDraftStore((state) => Boolean(state.draftsByUserId[userId]?.[draftKey]));
}
