import cors from 'cors';

// Chromium's upper limit.
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Lets the browser preview call the API from any local port. The phone app needs no CORS. */
export const allowPreviewOrigin = cors({
  origin: /^https?:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  exposedHeaders: ['Retry-After'],
  maxAge: PREFLIGHT_MAX_AGE_SECONDS,
});
