import pg from 'pg';
import { OperatorError } from '../common/errors.js';

// Two of these stay checked out for LISTEN: one for realtime events and one for jobs.
const MAX_CONNECTION_COUNT = 10;
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;
const TCP_KEEP_ALIVE_DELAY_MS = 30_000;

const COMMAND_TIMEOUTS = { connectionMs: 5_000, statementMs: 8_000 };
// The client enforces readMs, because an unresponsive database cannot report a statement timeout.
export const SERVER_TIMEOUTS = { ...COMMAND_TIMEOUTS, readMs: 9_000 };

// JIT compilation takes longer than any statement here takes to run.
const SESSION_SETTINGS_SQL = "SET jit = off; SET timezone = 'UTC'; SET datestyle = 'ISO'";

/**
 * Converts '2027-01-08 08:00:40.12+00', the form that SESSION_SETTINGS_SQL selects, to
 * '2027-01-08T08:00:40.120Z'. With pg's parser, which creates a Date, lists miss their target.
 */
function formatIsoTimestamp(text) {
  const milliseconds = text.slice(20, -'+00'.length).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

function createTypeParsers() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, formatIsoTimestamp);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

/** Returns a pool whose rows hold timestamps as ISO 8601 strings and counts as numbers. */
export async function connectDatabase({ databaseUrl, logger, timeouts = COMMAND_TIMEOUTS }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: timeouts.connectionMs,
    statement_timeout: timeouts.statementMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    query_timeout: timeouts.readMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: TCP_KEEP_ALIVE_DELAY_MS,
    onConnect: (client) => client.query(SESSION_SETTINGS_SQL),
    types: createTypeParsers(),
  });

  // An 'error' event without a listener ends the process. The pool repeats those of idle clients.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  pool.on('error', (error) => logger.debug({ error }, 'idle database connection discarded'));

  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    throw new OperatorError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`,
    );
  }
  return pool;
}
