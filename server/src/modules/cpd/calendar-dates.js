// A calendar date is a YYYY-MM-DD string, so string comparison orders it.
import { createFieldError } from '../../common/errors.js';

const MAX_UTC_OFFSET_MS = 14 * 3_600_000;

export function isCalendarDate(text) {
  return /^[1-9]/.test(text) && new Date(text).toJSON()?.slice(0, 10) === text;
}

function assertCalendarDate(name, text) {
  if (text !== undefined && !isCalendarDate(text)) {
    throw createFieldError({ name, rule: 'format', message: 'must be an existing calendar date' });
  }
}

/** Accepts the current date of every time zone, the latest of which is UTC+14. */
export function assertActivityDate(activityDate, nowMs = Date.now()) {
  assertCalendarDate('activityDate', activityDate);
  if (Date.parse(activityDate) > nowMs + MAX_UTC_OFFSET_MS) {
    throw createFieldError({
      name: 'activityDate',
      rule: 'futureDate',
      message: 'must not be in the future',
    });
  }
}

export function assertDateRange({ from, to }) {
  assertCalendarDate('from', from);
  assertCalendarDate('to', to);
  if (from && to && from > to) {
    throw createFieldError({ name: 'to', rule: 'minimum', message: 'must not be before from' });
  }
}
