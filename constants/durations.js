/** The app reads these from `services.durations`, so that a test can pass other values. */
export const DURATIONS = {
  requestTimeoutMs: 10_000,
  slowRequestMs: 1_000,
  readRetryDelayMs: 1_000,
  minReconnectDelayMs: 1_000,
  statusPollIntervalMs: 15_000,
  cacheSaveThrottleMs: 1_000,
  outdatedListGraceMs: 2_000,
  searchDebounceMs: 250,
  draftSearchDebounceMs: 700,
  tapGuardMs: 500,
  toastMs: 4_000,
  actionToastMs: 8_000,
};
