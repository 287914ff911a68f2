import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCpdSelection } from '../../store/cpdSelection';
import { CPD_PERIODS, resolveRange } from '../../utils/cpd';
import { FormSheet } from '../form/FormSheet';
import { RadioRow } from '../ui/ActionRow';
import { Column } from '../ui/Flex';
import { DateField } from './DateField';
import { FieldRow } from './FieldRow';

/** Passes a `{ period, from, to }` selection to `onSubmit`. Other props go to FormSheet. */
export function RangeSheet({ initialPeriod, onSubmit, ...props }) {
  const { t } = useTranslation();
  const selection = useCpdSelection();
  const form = useForm({
    defaultValues: {
      ...resolveRange({ period: 'oneYear' }),
      ...resolveRange(selection),
      period: initialPeriod ?? selection.period,
    },
  });
  const selectedPeriod = useWatch({ control: form.control, name: 'period' });

  function validateEndDate(to) {
    return to < form.getValues('from') ? t('cpd.range.orderError') : undefined;
  }

  return (
    <FormSheet
      form={form}
      onSubmit={({ period, from, to }) =>
        onSubmit(period === 'custom' ? { period, from, to } : { period })
      }
      {...props}
    >
      <Column role="radiogroup" aria-label={t('cpd.range.title')}>
        {CPD_PERIODS.map((period) => (
          <RadioRow
            key={period}
            label={t(`cpd.range.periods.${period}`)}
            isSelected={period === selectedPeriod}
            onPress={() => form.setValue('period', period)}
          />
        ))}
      </Column>
      {selectedPeriod === 'custom' && (
        <FieldRow>
          <DateField name="from" label={t('cpd.range.from')} isPastOnly />
          <DateField name="to" label={t('cpd.range.to')} validate={validateEndDate} />
        </FieldRow>
      )}
    </FormSheet>
  );
}
