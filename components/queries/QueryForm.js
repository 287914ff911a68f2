import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../api/categories';
import { LIMITS } from '../../api/generated/constraints';
import { useCreateQuery, useUpdateQuery } from '../../api/writes/queries';
import { useOpenSheet } from '../../context/SheetContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { buildCategoryOptions } from '../../utils/labels';
import { CareSettingField } from '../form/CareSettingField';
import { DraftFormScreen } from '../form/DraftFormScreen';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { UneditablePostWarning } from '../form/UneditablePostWarning';
import { CategoriesRetryChip } from '../lists/CategoriesRetryChip';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { ConditionsField } from './ConditionsField';
import { RelatedPostsPanel } from './RelatedPostsPanel';

const TEXT_FIELD_NAMES = ['title', 'body'];

function CategoryField({ categories }) {
  const { t } = useTranslation();
  return (
    <SelectField
      name="categoryId"
      label={t('common.category')}
      options={buildCategoryOptions(categories)}
    />
  );
}

/** Offers to replace a saved draft with the form's initialValues. */
function EarlierDraftNotice({ draft, newTitle }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const [isVisible, setIsVisible] = useState(draft.hasDraft);
  if (!isVisible) {
    return null;
  }

  function replaceDraft() {
    draft.discardDraft();
    setIsVisible(false);
  }

  return (
    <Notice tone="warning" icon="document-text" message={t('queries.form.earlierDraft')}>
      <TextButton
        label={t('queries.form.replaceDraft', { title: newTitle })}
        color="warning"
        alignSelf="flex-start"
        onPress={() => openSheet(<DiscardSheet onDiscard={replaceDraft} />)}
      />
    </Notice>
  );
}

/** `initialValues` has an `id` for an edit. */
export function QueryForm({ initialValues, onSaved }) {
  const { t } = useTranslation();
  const isEdit = 'id' in initialValues;
  const { data: categories, errorUpdateCount } = useCategories();
  const needsCategory = categories ? categories.length > 0 : errorUpdateCount > 0;
  const createQuery = useCreateQuery();
  const updateQuery = useUpdateQuery();
  const saveQuery = isEdit ? updateQuery : createQuery;
  const draft = useDraftForm({
    draftKey: `query:${initialValues.id ?? 'new'}`,
    initialValues,
    textFieldNames: TEXT_FIELD_NAMES,
  });

  function sendValues(values) {
    // categoryId from a saved draft can refer to a deleted category.
    return saveQuery(categories?.length === 0 ? { ...values, categoryId: null } : values);
  }

  const submission = useDraftSubmission(draft, sendValues, {
    successMessage: isEdit ? t('common.changesSaved') : t('forms.posted.query'),
    onSuccess: onSaved,
    updatePost: updateQuery,
  });

  return (
    <DraftFormScreen
      title={isEdit ? t('queries.form.editTitle') : t('queries.form.newTitle')}
      submission={submission}
      submitLabel={isEdit ? t('common.saveChanges') : t('queries.form.post')}
    >
      {isEdit && <UneditablePostWarning queryId={initialValues.id} draftKey={draft.draftKey} />}
      {!isEdit && (
        <Notice tone="neutral" icon="time-outline" message={t('queries.form.notForEmergencies')} />
      )}
      {!isEdit && initialValues.title !== '' && (
        <EarlierDraftNotice draft={draft} newTitle={initialValues.title} />
      )}
      <TextField
        name="title"
        label={t('common.title')}
        placeholder={t('queries.form.titlePlaceholder')}
        rules={{ limits: LIMITS.QueryTitle }}
        hasCounter
        multiline
        minLineCount={1}
        nextFieldName="body"
      />
      <TextField
        name="body"
        label={t('queries.form.body')}
        placeholder={t('queries.form.bodyPlaceholder')}
        rules={{ limits: LIMITS.QueryBody }}
        hasCounter
        multiline
      />
      {/* Above the body, a change in its height would move the cursor. */}
      {!isEdit && <RelatedPostsPanel />}
      {needsCategory && <CategoryField categories={categories} />}
      <CategoriesRetryChip />
      <ConditionsField />
      <CareSettingField />
    </DraftFormScreen>
  );
}
