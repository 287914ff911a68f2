import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/generated/constraints';
import { useCreateCategory, useRenameCategory } from '../../api/writes/categories';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** Adds a category, or renames `category`. */
export function CategorySheet({ category }) {
  const { t } = useTranslation();
  const createCategory = useCreateCategory();
  const renameCategory = useRenameCategory(category?.id);
  const form = useForm({ defaultValues: { name: category?.name ?? '' } });

  return (
    <FormSheet
      title={category ? t('moderation.categories.rename') : t('moderation.categories.add')}
      form={form}
      textFieldName="name"
      submitLabel={t('common.save')}
      successMessage={t('moderation.categories.saved')}
      onSubmit={category ? renameCategory : createCategory}
    >
      <TextField
        name="name"
        label={t('auth.fields.shortName')}
        rules={{ limits: LIMITS.CategoryName }}
        hasCounter
        autoFocus
      />
    </FormSheet>
  );
}
