-- rate-limiter-flexible dictates the columns and their order; expire is in epoch milliseconds.
-- UNLOGGED saves a WAL flush on each counted request. A database crash resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
