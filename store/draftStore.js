import { createPersistedStore } from './persistence';

/** `completionByKey` holds `{ post }` for each draft that has been posted since launch. */
export const useDraftStore = createPersistedStore(
  'drafts',
  { draftsByUserId: {}, completionByKey: {} },
  { partialize: ({ draftsByUserId }) => ({ draftsByUserId }) },
);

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

/** Deletes a draft that the server holds as `post`. */
export function completeDraft(userId, draftKey, post) {
  deleteDraft(userId, draftKey);
  useDraftStore.setState(({ completionByKey }) => ({
    completionByKey: { ...completionByKey, [`${userId}:${draftKey}`]: { post } },
  }));
}

export function getDraftCompletion(userId, draftKey) {
  return useDraftStore.getState().completionByKey[`${userId}:${draftKey}`];
}

export function useDraftCompletion(userId, draftKey) {
  return useDraftStore(() => getDraftCompletion(userId, draftKey));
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
