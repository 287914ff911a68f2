const MILLISECONDS_BY_UNIT = { m: 60_000, h: 3_600_000, d: 86_400_000 };

function parseDuration(duration) {
  const match = /^(\d+)([mhd])$/.exec(duration);
  if (!match) {
    throw new Error(`duration ${duration} must be an integer followed by m, h or d`);
  }
  const [, amount, unit] = match;
  return Number(amount) * MILLISECONDS_BY_UNIT[unit];
}

/**
 * Collects the sample history as events of `{ timeMs, action }`. In content/, an `age` such as 12m,
 * 5h or 30d counts back from now, and a `delay` counts forward from the enclosing record.
 */
export function createTimeline() {
  const nowMs = Date.now();
  const events = [];

  function addEvent(timeMs, action) {
    if (timeMs > nowMs) {
      throw new Error('a delay exceeds the age of its enclosing record');
    }
    const event = { timeMs, action };
    events.push(event);
    return event;
  }

  return {
    scheduleAtAge: (age, action) => addEvent(nowMs - parseDuration(age), action),
    scheduleAfter: (event, delay, action) => addEvent(event.timeMs + parseDuration(delay), action),
    listEvents: () => events.toSorted((first, second) => first.timeMs - second.timeMs),
  };
}
