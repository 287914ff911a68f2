import { vi } from 'vitest';

// The timeout only bounds a failing test, so it allows for a heavily loaded machine.
const POLL_OPTIONS = { timeout: 60_000, interval: 10 };

/** Polls `getValue` and returns its first truthy result. */
export function waitUntil(getValue) {
  return vi.waitUntil(getValue, POLL_OPTIONS);
}
