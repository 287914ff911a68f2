import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSaveReply } from '../../api/writes/replies';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePushPermission } from '../../hooks/usePush';
import { showToast } from '../../store/toastStore';
import { ReplyInput } from './ReplyInput';
import { UnsentReply } from './UnsentReply';

/** `query` is null when it is no longer available. */
export function ReplyComposer({ queryId, query, onSent }) {
  const { t } = useTranslation();
  const { requestPermission } = usePushPermission();
  const { mutateAsync: saveReply } = useSaveReply(queryId);
  const draft = useDraftForm({
    draftKey: `newReply:${queryId}`,
    initialValues: { body: '' },
    textFieldNames: ['body'],
  });

  const submission = useFormSubmission(draft.form, async (values) => {
    await saveReply(values);
    draft.discardDraft();
    Keyboard.dismiss();
    showToast(t('queries.reply.sent'));
    onSent();
    requestPermission();
  });

  if (query?.state === 'open') {
    return <ReplyInput form={draft.form} submission={submission} />;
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
