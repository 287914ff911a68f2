import { useShallow } from 'zustand/react/shallow';
import { getUserDraftKey, isDraftPosted, omitInvalidFields, upgradeDraft } from '../utils/drafts';
import { createPersistedStore } from './persistence';

/** Maps the values of `object` that are objects, and omits the others. */
function mapObjectValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object ?? {})
      .filter(([, value]) => value && typeof value === 'object')
      .map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function mapSavedDrafts(savedState, mapDraft) {
  const mapUserDrafts = (drafts) => mapObjectValues(drafts, mapDraft);
  return { draftsByUserId: mapObjectValues(savedState?.draftsByUserId, mapUserDrafts) };
}

/**
 * Only `draftsByUserId` is saved. `completionByKey` holds `{ post }` for each draft posted since
 * launch, and `openDraftKeys` lists the drafts whose forms are mounted.
 */
export const useDraftStore = createPersistedStore(
  'drafts',
  { draftsByUserId: {}, completionByKey: {}, openDraftKeys: [] },
  {
    version: 2,
    partialize: ({ draftsByUserId }) => ({ draftsByUserId }),
    migrate: (savedState) =>
      mapSavedDrafts(savedState, (draft, draftKey) => upgradeDraft(draftKey, draft)),
    merge: (savedState, state) => ({ ...state, ...mapSavedDrafts(savedState, omitInvalidFields) }),
  },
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
    completionByKey: { ...completionByKey, [getUserDraftKey(userId, draftKey)]: { post } },
  }));
}

/** Completes each draft whose post is in `responseBody`, which is a row or a page of rows. */
export function completePostedDrafts(userId, responseBody) {
  const rows = responseBody.items ?? [responseBody, ...(responseBody.notices ?? [])];
  for (const [draftKey, draft] of Object.entries(getUserDrafts(userId))) {
    const post = rows.find(({ id }) => id === draft.id);
    if (post && isDraftPosted(draftKey, draft, post)) {
      completeDraft(userId, draftKey, post);
    }
  }
}

export function getDraftCompletion(userId, draftKey) {
  return useDraftStore.getState().completionByKey[getUserDraftKey(userId, draftKey)];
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

/** Adds one occurrence of `draftKey` to `openDraftKeys` until the returned function is called. */
export function registerOpenDraft(draftKey) {
  useDraftStore.setState(({ openDraftKeys }) => ({ openDraftKeys: [...openDraftKeys, draftKey] }));
  return () => {
    useDraftStore.setState(({ openDraftKeys }) => ({
      openDraftKeys: openDraftKeys.filter(
        (_key, index) => index !== openDraftKeys.indexOf(draftKey),
      ),
    }));
  };
}

export function useClosedDraftKeys(userId) {
  return useDraftStore(
    useShallow(({ openDraftKeys }) =>
      Object.keys(getUserDrafts(userId)).filter((draftKey) => !openDraftKeys.includes(draftKey)),
    ),
  );
}

export function useHasDraft(userId, draftKey) {
  return useDraftStore((state) => Boolean(state.draftsByUserId[userId]?.[draftKey]));
}
