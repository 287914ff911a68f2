const MILLISECONDS_BY_UNIT = { m: 60_000, h: 3_600_000, d: 86_400_000 };

function parseDuration(duration) {
  const match = /^(\d+)([mhd])$/.exec(duration);
  if (!match) {
    throw new Error(`duration ${duration} must be an integer followed by m, h or d`);
  }
  const [, amount, unit] = match;
  return Number(amount) * MILLISECONDS_BY_UNIT[unit];
}

/** In content/, an `age` such as 12m, 5h or 30d counts back from the current time. */
export function subtractAge(age) {
  return new Date(Date.now() - parseDuration(age));
}

/** In content/, a `delay` counts forward from `time`, the time of the enclosing record. */
export function addDelay(time, delay) {
  const delayedTime = new Date(time.getTime() + parseDuration(delay));
  if (delayedTime > new Date()) {
    throw new Error(`delay ${delay} exceeds the age of its enclosing record`);
  }
  return delayedTime;
}
