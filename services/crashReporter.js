import * as Sentry from '@sentry/react-native';

// The native SDKs send these events without calling beforeSend.
const NATIVE_EVENT_OPTIONS = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
};

function sanitizeFrame({ filename, function: functionName, lineno, colno, in_app }) {
  return { filename, function: functionName, lineno, colno, in_app };
}

// An exception's message can quote members' text, so only its type and stack are sent.
function sanitizeException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(sanitizeFrame) },
  };
}

/** Rebuilds the event from an allow-list, so that a field that the SDK adds later is not sent. */
function sanitizeEvent(event) {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  return {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}

/** Reports nothing without a `dsn`. */
export function createCrashReporter(dsn) {
  if (!dsn) {
    return { captureError() {} };
  }

  // Breadcrumbs would carry URLs with search text, and console output.
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    beforeSend: sanitizeEvent,
    ...NATIVE_EVENT_OPTIONS,
  });
  return { captureError: (error) => Sentry.captureException(error) };
}
