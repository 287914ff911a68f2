import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ENUMS, LIMITS } from '../../api/generated/constraints';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useDraftSubmission } from '../../hooks/useDraftSubmission';
import { useCpdSelection } from '../../store/cpdSelection';
import { useCurrentUser } from '../../store/sessionStore';
import { isInRange, resolveRange } from '../../utils/cpd';
import { buildOptions } from '../../utils/labels';
import { DraftFormScreen } from '../form/DraftFormScreen';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { useFormField } from '../form/useFormField';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';

const MINUTE_LIMITS = { ...LIMITS.CpdDurationMinutes, pattern: '^[0-9]+$' };

function ParticipationField() {
  const { t } = useTranslation();
  const { value, onChange } = useFormField({ name: 'isParticipatory' });
  return (
    <Group>
      <SwitchRow
        label={t('cpd.participatory')}
        description={t('cpd.form.participatoryHint')}
        isOn={value}
        onChange={onChange}
      />
    </Group>
  );
}

function CodeThemeField() {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('cpd.form.noCodeTheme') },
    ...buildOptions(ENUMS.CodeTheme, 'CodeTheme'),
  ];
  return (
    <SelectField
      name="codeTheme"
      label={t('cpd.form.codeTheme')}
      hint={t('forms.optional')}
      options={options}
    />
  );
}

/** `draft` is a useDraftForm, and `onSave` is its write. `notice` precedes the fields. */
export function CpdRecordForm({ title, draft, notice, onSave, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regulator } = useCurrentUser();
  const activityDate = useWatch({ control: draft.form.control, name: 'activityDate' });
  const isListed = isInRange(activityDate, resolveRange(useCpdSelection()));
  const submission = useDraftSubmission(draft, onSave, {
    successMessage: isListed ? t('cpd.form.done') : t('cpd.form.doneOutsideRange'),
    onSuccess: navigation.goBack,
  });

  return (
    <DraftFormScreen
      title={title}
      submission={submission}
      submitLabel={t('cpd.form.submit')}
      footerNotice={
        <Notice
          tone="info"
          icon="lock-closed"
          message={t('cpd.form.privacy')}
          maxFontScale={MAX_BAR_FONT_SCALE}
        />
      }
    >
      {notice && <Notice tone="warning" icon="alert-circle" message={notice} />}
      <TextField
        name="title"
        label={t('cpd.form.activity')}
        rules={{ limits: LIMITS.CpdTitle }}
        nextFieldName="durationMinutes"
        minLineCount={1}
        multiline
      />
      <FieldRow>
        <DateField name="activityDate" label={t('cpd.form.date')} isPastOnly />
        <TextField
          name="durationMinutes"
          label={t('cpd.form.minutes')}
          rules={{ limits: MINUTE_LIMITS, patternMessage: t('cpd.form.minutesError') }}
          inputMode="numeric"
          nextFieldName="learning"
        />
      </FieldRow>
      <ParticipationField />
      <TextField
        name="learning"
        label={t('cpd.form.learning')}
        rules={{ limits: LIMITS.CpdLearning }}
        minLineCount={3}
        hasCounter
        multiline
      />
      <TextField
        name="benefit"
        label={t('cpd.form.benefit')}
        hint={t('forms.optional')}
        rules={{ limits: LIMITS.CpdBenefit, isOptional: true }}
        minLineCount={3}
        multiline
      />
      {regulator === 'nmc' && <CodeThemeField />}
      {children}
    </DraftFormScreen>
  );
}
