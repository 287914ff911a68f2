import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from '../i18n';

const MINUTE_MS = 60_000;
const MAX_SHOWN_MINUTES = 90;
const MAX_SHOWN_HOURS = 48;

/** Returns "48 min", "5 h" or "3 days". */
export function formatWait(seconds) {
  const minuteCount = Math.max(1, Math.round(seconds / 60));
  if (minuteCount < MAX_SHOWN_MINUTES) {
    return t('moderation.statistics.minutes', { count: minuteCount });
  }
  const hourCount = Math.round(minuteCount / 60);
  if (hourCount < MAX_SHOWN_HOURS) {
    return t('moderation.statistics.hours', { count: hourCount });
  }
  return t('moderation.statistics.days', { count: Math.round(hourCount / 24) });
}

/** Returns "2 hours". The minimum is "1 minute", also for a `timestamp` in the future. */
export function formatElapsedTime(timestamp) {
  return formatDistanceStrict(0, Math.max(MINUTE_MS, Date.now() - Date.parse(timestamp)));
}

/** Rounds down, so that the result is 100% only when `count` equals `totalCount`. */
export function formatPercentage(count, totalCount) {
  return `${Math.floor((100 * count) / totalCount)}%`;
}
