import { useShallow } from 'zustand/react/shallow';
import { hasCopiedTitle } from '../utils/cpd';
import { parseDraftKey } from '../utils/drafts';
import { getDraft, saveDraft, useDraftStore } from './draftStore';

function listDraftKeys(userId, kinds) {
  const drafts = useDraftStore.getState().draftsByUserId[userId] ?? {};
  return Object.keys(drafts).filter((draftKey) => kinds.includes(parseDraftKey(draftKey).kind));
}

/** Without a `targetId`, it resumes any draft that has no post, including an unlinked one. */
export function getNewCpdDraftKey(userId, targetId) {
  if (targetId) {
    return `newCpdRecord:${targetId}`;
  }
  const draftKeys = listDraftKeys(userId, ['newCpdRecord']);
  return draftKeys.find((draftKey) => !getDraft(userId, draftKey).targetId) ?? 'newCpdRecord';
}

/** Returns the keys of the drafts that refer to a post and whose forms are closed. */
export function useLinkedCpdDraftKeys(userId) {
  return useDraftStore(
    useShallow(({ openDraftKeys }) =>
      listDraftKeys(userId, ['newCpdRecord', 'cpdRecord']).filter(
        (draftKey) => getDraft(userId, draftKey).targetId && !openDraftKeys.includes(draftKey),
      ),
    ),
  );
}

/** Removes a draft's reference to its post, and a title that was copied from that post. */
export function unlinkCpdDraft(userId, draftKey) {
  const draft = getDraft(userId, draftKey);
  const removedNames = ['targetType', 'targetId', 'copiedTitle', hasCopiedTitle(draft) && 'title'];
  const entries = Object.entries(draft).filter(([name]) => !removedNames.includes(name));
  saveDraft(userId, draftKey, Object.fromEntries(entries));
}
