import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../api/generated/constraints';
import { buildOptions } from '../../utils/labels';
import { ChoiceField } from '../form/ChoiceField';

export function ReportReasonField() {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="reason"
      label={t('common.reason')}
      options={buildOptions(ENUMS.ReportReason, 'ReportReason')}
    />
  );
}
