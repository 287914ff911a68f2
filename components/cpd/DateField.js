import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useCloseSheet, useOpenSheet } from '../../context/SheetContext';
import { formatCalendarDate, toCalendarDate } from '../../utils/calendarDates';
import { Field } from '../form/Field';
import { PickerButton } from '../form/PickerButton';
import { useFormField } from '../form/useFormField';
import { Sheet } from '../sheets/Sheet';
import { Button } from '../ui/Button';

/** Android's picker is a dialog with its own buttons. */
function DateDialog({ initialDate, maximumDate, onSelect }) {
  const { DateTimePicker } = useServices();
  const closeSheet = useCloseSheet();

  function handleValueChange(_event, date) {
    closeSheet();
    onSelect(date);
  }

  return (
    <DateTimePicker
      value={initialDate}
      maximumDate={maximumDate}
      onValueChange={handleValueChange}
      onDismiss={closeSheet}
    />
  );
}

function DateSheet({ title, initialDate, maximumDate, onSelect }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useAppearance();
  const closeSheet = useCloseSheet();
  const [selectedDate, setSelectedDate] = useState(initialDate);

  function handleValueChange(_event, date) {
    setSelectedDate(date);
    onSelect(date);
  }

  return (
    <Sheet title={title} footer={<Button label={t('cpd.form.dateDone')} onPress={closeSheet} />}>
      <DateTimePicker
        display="inline"
        value={selectedDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={handleValueChange}
        style={styles.picker}
      />
    </Sheet>
  );
}

const DatePicker = Platform.OS === 'android' ? DateDialog : DateSheet;

/** A calendar date, chosen with the platform's picker. `isPastOnly` also allows today. */
export function DateField({ name, label, isPastOnly, validate }) {
  const openSheet = useOpenSheet();
  const { value, onChange, errorMessage, containerRef } = useFormField({ name, validate });

  function openPicker() {
    openSheet(
      <DatePicker
        title={label}
        initialDate={parseISO(value)}
        maximumDate={isPastOnly ? new Date() : undefined}
        onSelect={(date) => onChange(toCalendarDate(date))}
      />,
    );
  }

  return (
    <Field ref={containerRef} label={label} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        valueText={formatCalendarDate(value)}
        icon="calendar-outline"
        isInvalid={Boolean(errorMessage)}
        onPress={openPicker}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
