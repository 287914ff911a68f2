import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../api/generated/constraints';
import { createOutcomeFormatter } from '../../utils/decisions';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { ToggleChip } from '../ui/Chip';
import { Row } from '../ui/Flex';

/** Each chip adds its `text` to the reason field or removes it, and keeps what was typed. */
function CommonReasons({ form, options }) {
  const { t } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'reason' });

  function toggleText(text) {
    const parts = reason.includes(text) ? reason.split(text) : [reason, text];
    const newReason = parts.map((part) => part.trim()).join(' ');
    form.setValue('reason', newReason.trim(), { shouldDirty: true });
    form.clearErrors('reason');
  }

  return (
    <Row role="group" aria-label={t('moderation.commonReasons')} isWrapping style={styles.options}>
      {options.map(({ label, text }) => (
        <ToggleChip
          key={label}
          label={label}
          isSelected={reason.includes(text)}
          onPress={() => toggleText(text)}
        />
      ))}
    </Row>
  );
}

/** `textKey` names the strings `title`, `message`, `submit` and `done`, which can use `name`. */
export function ReasonSheet({ textKey, name, commonReasons, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <FormSheet
      title={t(`${textKey}.title`, { name })}
      message={t(`${textKey}.message`)}
      form={form}
      textFieldName="reason"
      submitLabel={t(`${textKey}.submit`)}
      successMessage={createOutcomeFormatter(t(`${textKey}.done`, { name }), 'reason')}
      onSubmit={onSubmit}
    >
      {commonReasons && <CommonReasons form={form} options={commonReasons} />}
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

const styles = StyleSheet.create({ options: { rowGap: 0 } });
