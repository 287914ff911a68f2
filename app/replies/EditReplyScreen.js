import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/generated/constraints';
import { useSaveReply } from '../../api/writes/replies';
import { DraftFormScreen } from '../../components/form/DraftFormScreen';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useScreenExit } from '../../hooks/useScreenExit';

export function EditReplyScreen({ route }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { id, queryId, body } = route.params.reply;
  const { mutateAsync: saveReply } = useSaveReply(queryId);
  const draft = useDraftForm({
    draftKey: `reply:${id}`,
    initialValues: { id, body },
    textFieldNames: ['body'],
  });

  const submission = useFormSubmission(draft.form, async (values) => {
    await saveReply({ ...values, isEdit: true });
    draft.deleteSavedDraft();
    closeScreen(t('common.changesSaved'));
  });

  return (
    <DraftFormScreen
      title={t('queries.reply.edit')}
      draft={draft}
      submission={submission}
      submitLabel={t('common.saveChanges')}
    >
      <TextField
        name="body"
        label={t('queries.reply.label')}
        rules={{ limits: LIMITS.ReplyBody }}
        hasCounter
        multiline
        minLineCount={8}
      />
    </DraftFormScreen>
  );
}
