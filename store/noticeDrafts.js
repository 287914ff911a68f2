import { randomUUID } from 'expo-crypto';
import { deleteDraft, getDraft, saveDraft } from './draftStore';

export function getNoticeDraftKey(entryId) {
  return `newNotice:${entryId}`;
}

/** Appends the body of the draft at `draftKey` to the notice draft of `entryId`, and deletes it. */
export function moveDraftToNotice(userId, { draftKey, entryId }) {
  const noticeKey = getNoticeDraftKey(entryId);
  const noticeDraft = getDraft(userId, noticeKey);
  const body = [noticeDraft?.body, getDraft(userId, draftKey)?.body].filter(Boolean).join('\n\n');
  if (body) {
    saveDraft(userId, noticeKey, { id: randomUUID(), kind: 'correction', ...noticeDraft, body });
  }
  deleteDraft(userId, draftKey);
}
