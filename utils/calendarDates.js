// A calendar date is a YYYY-MM-DD string. parseISO reads it in local time, unlike `new Date`.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function formatCalendarDate(calendarDate, pattern = 'd MMM yyyy') {
  return format(parseISO(calendarDate), pattern);
}
