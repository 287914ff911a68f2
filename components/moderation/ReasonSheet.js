import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/generated/constraints';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';

/** `textKey` names the strings `title`, `message`, `submit` and `done`, which can use `name`. */
export function ReasonSheet({ textKey, name, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <FormSheet
      title={t(`${textKey}.title`, { name })}
      message={t(`${textKey}.message`)}
      form={form}
      textFieldName="reason"
      submitLabel={t(`${textKey}.submit`)}
      successMessage={t(`${textKey}.done`, { name })}
      onSubmit={onSubmit}
    >
      <TextField
        name="reason"
        label={t('common.reason')}
        rules={{ limits: LIMITS.ModerationReason }}
        hasCounter
        multiline
        minLineCount={3}
      />
    </FormSheet>
  );
}
