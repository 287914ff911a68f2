import { parseISO } from 'date-fns/parseISO';
import { FONTS, RADIUS, SPACING } from '../../constants/theme';
import { toCalendarDate } from '../../utils/calendarDates';

/** Stands in for the native date picker, which has no web implementation. */
export function PreviewDateTimePicker({ value, maximumDate, themeVariant, onValueChange }) {
  function handleChange(event) {
    if (event.target.validity.valid) {
      onValueChange(event, parseISO(event.target.value));
    }
  }

  return (
    <input
      type="date"
      aria-label="Date picker"
      required
      defaultValue={toCalendarDate(value)}
      min="1900-01-01"
      max={maximumDate ? toCalendarDate(maximumDate) : '2100-12-31'}
      onChange={handleChange}
      style={{
        padding: SPACING.md,
        border: '1px solid',
        borderRadius: RADIUS.input,
        font: `16px ${FONTS.regular}`,
        colorScheme: themeVariant,
      }}
    />
  );
}
