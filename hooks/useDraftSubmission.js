import { useState } from 'react';
import {
  completeDraft,
  getDraftCompletion,
  saveDraft,
  useDraftCompletion,
} from '../store/draftStore';
import { useCurrentUserId } from '../store/sessionStore';
import { showToast } from '../store/toastStore';
import { getUserDraftKey } from '../utils/drafts';
import { useFocusedHandler } from './useFocusedHandler';
import { useFormSubmission } from './useFormSubmission';

/**
 * A useFormSubmission for `draft`, the result of useDraftForm. Success deletes the draft. The lock
 * and the outcome belong to its `draftKey`, so they also reach a form that is reopened meanwhile.
 *
 * @param {object} options
 * @param {string} options.successMessage
 * @param {(post: object) => void} options.onSuccess
 * @param {(values: object) => Promise} [options.updatePost] Enables "Save as an edit" on `id_conflict`.
 */
export function useDraftSubmission(draft, sendValues, { successMessage, onSuccess, updatePost }) {
  const { form, draftKey } = draft;
  const userId = useCurrentUserId();
  const completion = useDraftCompletion(userId, draftKey);
  const [handledCompletion, setHandledCompletion] = useState(completion);

  async function sendDraft({ isEdit, ...values }) {
    // Unchanged prefilled values have no saved draft yet.
    saveDraft(userId, draftKey, { ...form.getValues() });
    try {
      const post = await (isEdit ? updatePost(values) : sendValues(values));
      completeDraft(userId, draftKey, post);
    } catch (error) {
      // A read can return the post before this request times out.
      if (!error.isRetryable || getDraftCompletion(userId, draftKey) === completion) {
        throw error;
      }
    }
  }

  const submission = useFormSubmission(form, sendDraft, {
    successMessage,
    requestKey: getUserDraftKey(userId, draftKey),
    hasRetryAction: false,
  });

  useFocusedHandler(completion !== handledCompletion && !submission.isPending, () => {
    setHandledCompletion(completion);
    if (submission.error) {
      submission.clearError();
      showToast(successMessage);
    }
    onSuccess(completion.post);
  });

  /** Deletes the draft in favour of `post`, and calls `onSuccess` without a request. */
  function keepPost(post) {
    submission.clearError();
    completeDraft(userId, draftKey, post);
  }

  return { ...submission, draft, keepPost, canSaveAsEdit: Boolean(updatePost) };
}
