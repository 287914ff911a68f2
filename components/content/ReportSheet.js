import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/generated/constraints';
import { useCreateReport } from '../../api/writes/reports';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { ReportReasonField } from './ReportReasonField';

export function ReportSheet({ targetType, targetId, initialReason = null }) {
  const { t } = useTranslation();
  const createReport = useCreateReport({ targetType, targetId });
  const form = useForm({ defaultValues: { reason: initialReason, note: '' } });

  return (
    <FormSheet
      title={t(`content.report.titles.${targetType}`)}
      message={t('content.report.message')}
      form={form}
      textFieldName="note"
      submitLabel={t('content.report.submit')}
      successMessage={t('content.report.done')}
      onSubmit={createReport}
    >
      <ReportReasonField />
      <TextField
        name="note"
        label={t('content.report.note')}
        rules={{ limits: LIMITS.ReportNote, isOptional: true }}
        hasCounter
        multiline
        minLineCount={2}
      />
    </FormSheet>
  );
}
