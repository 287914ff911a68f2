import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/generated/constraints';
import { useUpdateReply } from '../../api/writes/replies';
import { DraftFormScreen } from '../../components/form/DraftFormScreen';
import { TextField } from '../../components/form/TextField';
import { UneditablePostWarning } from '../../components/form/UneditablePostWarning';
import { EndorsementWarning } from '../../components/replies/EndorsementWarning';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';

export function EditReplyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id, queryId, version, body } = route.params.reply;
  const draft = useDraftForm({
    draftKey: `reply:${id}`,
    initialValues: { id, body, expectedVersion: version },
    textFieldNames: ['body'],
  });

  const submission = useDraftSubmission(draft, useUpdateReply(queryId), {
    successMessage: t('common.changesSaved'),
    onSuccess: navigation.goBack,
  });

  return (
    <DraftFormScreen
      title={t('queries.reply.edit')}
      submission={submission}
      submitLabel={t('common.saveChanges')}
    >
      <UneditablePostWarning queryId={queryId} draftKey={draft.draftKey} />
      <EndorsementWarning reply={route.params.reply} />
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
