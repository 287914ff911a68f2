import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { t } from '../i18n';
import { formatCalendarDate, toCalendarDate } from './calendarDates';

export const CPD_PERIODS = ['oneYear', 'threeYears', 'all', 'custom'];

const YEAR_COUNT_BY_PERIOD = { oneYear: 1, threeYears: 3 };
const MINUTES_PER_HOUR = 60;

/** Returns the inclusive `{ from, to }` of a selection. Both are undefined for the period `all`. */
export function resolveRange({ period, from, to }, today = new Date()) {
  const yearCount = YEAR_COUNT_BY_PERIOD[period];
  if (yearCount) {
    return {
      from: toCalendarDate(addYears(addDays(today, 1), -yearCount)),
      to: toCalendarDate(today),
    };
  }
  return period === 'custom' ? { from, to } : {};
}

export function isInRange(calendarDate, { from, to }) {
  return !from || (from <= calendarDate && calendarDate <= to);
}

/** True when `to` is the third anniversary of `from`, or the day before it. */
export function isThreeYearRange({ from, to }) {
  if (!from) {
    return false;
  }
  const anniversary = addYears(parseISO(from), YEAR_COUNT_BY_PERIOD.threeYears);
  return [0, 1].includes(differenceInCalendarDays(anniversary, parseISO(to)));
}

export function formatRange({ from, to }) {
  return from
    ? t('cpd.range.label', { from: formatCalendarDate(from), to: formatCalendarDate(to) })
    : t('cpd.range.periods.all');
}

/** Returns "45 min", "2 h" or "21 h 05". */
export function formatDuration(minuteCount) {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('cpd.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('cpd.duration.hours', { hours })
    : t('cpd.duration.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

export function listRecordDetails({ activityDate, durationMinutes, isParticipatory }, datePattern) {
  return [
    formatCalendarDate(activityDate, datePattern),
    formatDuration(durationMinutes),
    isParticipatory && t('cpd.participatory'),
  ];
}

/** Rounds down to one decimal place, so that an unmet target never displays as met. */
export function convertToHours(minuteCount) {
  return Math.floor((minuteCount * 10) / MINUTES_PER_HOUR) / 10;
}

/** True when a form's `title` still contains the `copiedTitle` of its post. */
export function hasCopiedTitle({ title, copiedTitle }) {
  return Boolean(copiedTitle) && title.includes(copiedTitle);
}
