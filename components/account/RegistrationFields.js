import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ENUMS, LIMITS } from '../../api/generated/constraints';
import { buildOptions } from '../../utils/labels';
import { normalizeCode } from '../../utils/validation';
import { CareSettingField } from '../form/CareSettingField';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { SpecialtyField } from './AccountFields';

const USUAL_REGULATOR_BY_PROFESSION = {
  doctor: 'gmc',
  nurse: 'nmc',
  pharmacist: 'gphc',
  allied_health: 'hcpc',
  other: 'other',
};

export function RegistrationFields() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const regulator = useWatch({ name: 'regulator' });
  const [isRegulatorChosen, setIsRegulatorChosen] = useState(Boolean(regulator));

  function selectUsualRegulator(profession) {
    if (!isRegulatorChosen) {
      setValue('regulator', USUAL_REGULATOR_BY_PROFESSION[profession], { shouldValidate: true });
    }
  }

  return (
    <>
      <SelectField
        name="profession"
        label={t('auth.fields.profession')}
        options={buildOptions(ENUMS.Profession, 'Profession')}
        onSelect={selectUsualRegulator}
      />
      <SelectField
        name="regulator"
        label={t('auth.fields.regulator')}
        options={buildOptions(ENUMS.Regulator, 'Regulator')}
        onSelect={() => setIsRegulatorChosen(true)}
      />
      {regulator === 'other' && (
        <TextField
          name="regulatorName"
          label={t('auth.fields.regulatorName')}
          placeholder={t('auth.fields.regulatorNameExample')}
          rules={{ limits: LIMITS.RegulatorName }}
          autoCapitalize="words"
          nextFieldName="registrationNumber"
        />
      )}
      <TextField
        name="registrationNumber"
        label={t('auth.fields.registrationNumber')}
        hint={regulator ? t(`auth.fields.registrationHints.${regulator}`) : undefined}
        rules={{
          limits: LIMITS.RegistrationNumber,
          normalizeText: normalizeCode,
          patternMessage: t('auth.fields.registrationNumberFormat', { context: regulator }),
        }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        nextFieldName="specialty"
      />
      <CareSettingField />
      <SpecialtyField />
    </>
  );
}
