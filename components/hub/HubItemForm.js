import { useTranslation } from 'react-i18next';
import { ENUMS, LIMITS } from '../../api/generated/constraints';
import { useCreateHubItem, useUpdateHubItem } from '../../api/writes/hub';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { buildOptions } from '../../utils/labels';
import { ChoiceField } from '../form/ChoiceField';
import { DraftFormScreen } from '../form/DraftFormScreen';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';

const TEXT_FIELD_NAMES = ['title', 'summary', 'url'];

/** `initialValues` has an `id` for an edit. */
export function HubItemForm({ initialValues, onSaved }) {
  const { t } = useTranslation();
  const isEdit = 'id' in initialValues;
  const createHubItem = useCreateHubItem();
  const updateHubItem = useUpdateHubItem();
  const draft = useDraftForm({
    draftKey: `hubItem:${initialValues.id ?? 'new'}`,
    initialValues,
    textFieldNames: TEXT_FIELD_NAMES,
  });

  const submission = useDraftSubmission(draft, isEdit ? updateHubItem : createHubItem, {
    successMessage: isEdit ? t('common.changesSaved') : t('forms.posted.hubItem'),
    onSuccess: onSaved,
    updatePost: updateHubItem,
  });

  return (
    <DraftFormScreen
      title={isEdit ? t('hub.form.editTitle') : t('hub.form.newTitle')}
      submission={submission}
      submitLabel={isEdit ? t('common.saveChanges') : t('hub.form.post')}
    >
      <TextField
        name="title"
        label={t('common.title')}
        rules={{ limits: LIMITS.HubItemTitle }}
        hasCounter
        multiline
        minLineCount={1}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <ChoiceField
        name="type"
        label={t('hub.type')}
        options={buildOptions(ENUMS.HubItemType, 'HubItemType')}
      />
      <SelectField
        name="therapeuticArea"
        label={t('hub.area')}
        options={buildOptions(ENUMS.TherapeuticArea, 'TherapeuticArea')}
      />
      <TextField
        name="summary"
        label={t('hub.form.summary')}
        placeholder={t('hub.form.summaryPlaceholder')}
        rules={{ limits: LIMITS.HubItemSummary }}
        hasCounter
        multiline
      />
      <TextField
        name="url"
        label={t('hub.form.link')}
        hint={t('forms.optional')}
        placeholder="https://"
        rules={{
          limits: LIMITS.HubItemUrl,
          isOptional: true,
          patternMessage: t('hub.form.linkFormat'),
        }}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </DraftFormScreen>
  );
}
