import { useTranslation } from 'react-i18next';
import { ENUMS } from '../../api/generated/constraints';
import { buildOptions } from '../../utils/labels';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function CareSettingField() {
  const { t } = useTranslation();
  const { value, onChange, errorMessage, containerRef } = useFormField({ name: 'careSetting' });
  const label = t('common.careSetting');

  return (
    <Field ref={containerRef} label={label} errorMessage={errorMessage}>
      <SegmentedControl
        label={label}
        options={buildOptions(ENUMS.CareSetting, 'ShortCareSetting')}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
