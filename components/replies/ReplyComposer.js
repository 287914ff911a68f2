import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCreateReply, useUpdateReply } from '../../api/writes/replies';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { usePushPermission } from '../../hooks/usePush';
import { useCurrentUserId } from '../../store/sessionStore';
import { Form } from '../form/Form';
import { ReplyInput } from './ReplyInput';
import { UnsentReply } from './UnsentReply';

/** `query` is null when it is unavailable. `isQueryRefreshed` is false while it is the saved copy. */
export function ReplyComposer({ queryId, query, isQueryRefreshed, onSent }) {
  const { t } = useTranslation();
  const { requestPermission } = usePushPermission();
  const createReply = useCreateReply(queryId);
  const isQueryAuthor = useCurrentUserId() === query?.authorId;
  const draft = useDraftForm({
    draftKey: `newReply:${queryId}`,
    // The form keeps the queryVersion that was first shown when a live update changes query.
    initialValues: { body: '', queryVersion: query?.version ?? null },
    textFieldNames: ['body'],
  });

  const updateBlankDraftVersion = useEffectEvent(() => {
    if (!draft.hasDraft) {
      draft.form.setValue('queryVersion', query?.version ?? null);
    }
  });
  useEffect(() => {
    if (isQueryRefreshed) {
      updateBlankDraftVersion();
    }
  }, [isQueryRefreshed]);

  function sendReply(values) {
    return createReply(isQueryAuthor ? { ...values, queryVersion: query.version } : values);
  }

  const submission = useDraftSubmission(draft, sendReply, {
    successMessage: t('queries.reply.sent'),
    updatePost: useUpdateReply(queryId),
    onSuccess(reply) {
      draft.discardDraft();
      Keyboard.dismiss();
      onSent(reply);
      requestPermission();
    },
  });

  if (query?.state === 'open') {
    return (
      <Form submission={submission}>
        <ReplyInput submission={submission} isQueryAuthor={isQueryAuthor} />
      </Form>
    );
  }
  if (draft.hasDraft) {
    return (
      <UnsentReply
        draft={draft}
        reason={query ? t('queries.reply.queryResolved') : t('queries.reply.queryUnavailable')}
      />
    );
  }
  return null;
}
