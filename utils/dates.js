import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { t } from '../i18n';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const OLD_ADVICE_AGE_YEARS = 2;

export function formatDate(timestamp) {
  return format(timestamp, 'd MMM yyyy');
}

export function formatLongDate(timestamp) {
  return format(timestamp, 'd MMMM yyyy');
}

export function formatMonth(timestamp) {
  return format(timestamp, 'MMMM yyyy');
}

/** Omits the date for a time today. */
export function formatDateTime(timestamp) {
  return format(timestamp, isToday(timestamp) ? 'HH:mm' : 'd MMM yyyy, HH:mm');
}

/** Returns "12m", "5h" or "3d", and the date after a week. */
export function formatAge(timestamp) {
  const minuteCount = differenceInMinutes(Date.now(), timestamp);
  if (minuteCount < 1) {
    return t('common.age.now');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return t('common.age.minutes', { count: minuteCount });
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return t('common.age.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  if (minuteCount < MINUTES_PER_WEEK) {
    return t('common.age.days', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
  }
  return isThisYear(timestamp) ? format(timestamp, 'd MMM') : formatDate(timestamp);
}

/** Returns "2 days ago". */
export function formatLongAge(timestamp) {
  // This includes a time in the future, as on a phone whose clock is slow.
  if (differenceInMinutes(Date.now(), timestamp) < 1) {
    return t('common.age.now');
  }
  return formatDistanceToNowStrict(timestamp, { addSuffix: true });
}

export function isOldAdvice(acceptedAt) {
  return differenceInYears(Date.now(), acceptedAt) >= OLD_ADVICE_AGE_YEARS;
}

export function getRecencyTitle({ createdAt }) {
  return isToday(createdAt) ? t('common.today') : t('common.earlier');
}
