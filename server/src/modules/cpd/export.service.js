import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { ApiError } from '../../common/errors.js';
import { getUser } from '../users/users.service.js';
import { assertDateRange } from './calendar-dates.js';
import { listOldestRecords } from './records.repository.js';

export const MAX_EXPORT_RECORD_COUNT = 1_000;
export const RENDER_TIMEOUT_MS = 60_000;

const RENDERER_ARGUMENTS = [
  '--max-semi-space-size=2',
  '--v8-pool-size=1',
  '--max-old-space-size=256',
  fileURLToPath(new URL('pdf/index.js', import.meta.url)),
];

const limitRenderers = pLimit(1);

/** A child process keeps the event loop free, and releases the library's memory when it exits. */
async function renderPdf(cpdLog) {
  // stderr is discarded, because an uncaught error can quote a record's text.
  const renderer = spawn(process.execPath, RENDERER_ARGUMENTS, {
    env: {},
    stdio: ['pipe', 'pipe', 'ignore'],
    timeout: RENDER_TIMEOUT_MS,
  });
  const [[exitCode, signal], content] = await Promise.all([
    once(renderer, 'close'),
    buffer(renderer.stdout),
    finished(renderer.stdin.end(JSON.stringify(cpdLog))),
  ]);
  if (exitCode !== 0) {
    throw new Error(`the PDF renderer ended with exitCode ${exitCode} and signal ${signal}`);
  }
  return content;
}

async function renderCpdLog(db, { userId, from, to }) {
  const limit = MAX_EXPORT_RECORD_COUNT + 1;
  const records = await listOldestRecords(db, { userId, from, to, limit });
  if (records.length > MAX_EXPORT_RECORD_COUNT) {
    throw new ApiError(
      'range_too_large',
      `from and to select more than ${MAX_EXPORT_RECORD_COUNT} records; export a shorter range`,
    );
  }

  const user = await getUser(db, userId);
  return renderPdf({ user, from, to, records, exportedAt: new Date() });
}

/** Returns a Buffer with the PDF of the user's records between `from` and `to`, oldest first. */
export function exportCpdLog(db, { userId, from, to }) {
  assertDateRange({ from, to });
  // The limit covers reading too, so that a waiting export holds no records in memory.
  return limitRenderers(() => renderCpdLog(db, { userId, from, to }));
}
