import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCreateReply, useUpdateReply } from '../../api/writes/replies';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { usePushPermission } from '../../hooks/usePush';
import { Form } from '../form/Form';
import { ReplyInput } from './ReplyInput';
import { UnsentReply } from './UnsentReply';

/** `query` is null when it is no longer available. */
export function ReplyComposer({ queryId, query, onSent }) {
  const { t } = useTranslation();
  const { requestPermission } = usePushPermission();
  const draft = useDraftForm({
    draftKey: `newReply:${queryId}`,
    initialValues: { body: '' },
    textFieldNames: ['body'],
  });

  const submission = useDraftSubmission(draft, useCreateReply(queryId), {
    successMessage: t('queries.reply.sent'),
    updatePost: useUpdateReply(queryId),
    onSuccess() {
      draft.discardDraft();
      Keyboard.dismiss();
      onSent();
      requestPermission();
    },
  });

  if (query?.state === 'open') {
    return (
      <Form submission={submission}>
        <ReplyInput submission={submission} />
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
