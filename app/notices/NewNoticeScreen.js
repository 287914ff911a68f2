import { useTranslation } from 'react-i18next';
import { useEntryDetail } from '../../api/databank';
import { LIMITS } from '../../api/generated/constraints';
import { useCreateNotice } from '../../api/writes/notices';
import { DraftFormScreen } from '../../components/form/DraftFormScreen';
import { TextField } from '../../components/form/TextField';
import { NoticeKindField } from '../../components/notices/NoticeKindField';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { getNoticeDraftKey } from '../../store/noticeDrafts';

/** `route.params.title` names a hidden entry, which GET /databank/:id does not return. */
export function NewNoticeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const title = useEntryDetail(entryId).data?.title ?? route.params.title;
  const draft = useDraftForm({
    draftKey: getNoticeDraftKey(entryId),
    initialValues: { kind: 'correction', body: '' },
    textFieldNames: ['body'],
  });

  const submission = useDraftSubmission(draft, useCreateNotice(entryId), {
    successMessage: t('notices.form.done'),
    onSuccess: navigation.goBack,
  });

  return (
    <DraftFormScreen
      title={t('notices.add')}
      submission={submission}
      submitLabel={t('notices.form.submit')}
      footerNotice={
        <Notice
          tone="info"
          icon="notifications"
          message={t('notices.form.recipients')}
          maxFontScale={MAX_BAR_FONT_SCALE}
        />
      }
    >
      {Boolean(title) && <Text variant="cardTitle">{title}</Text>}
      <NoticeKindField />
      <TextField
        name="body"
        label={t('notices.form.body')}
        placeholder={t('notices.form.bodyPlaceholder')}
        rules={{ limits: LIMITS.NoticeBody }}
        hasCounter
        multiline
      />
    </DraftFormScreen>
  );
}
