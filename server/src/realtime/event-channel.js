import { superviseService } from '../common/supervisor.js';

// The interval as a multiple of the pool's read timeout. Above 1, health checks never overlap.
const HEALTH_CHECK_INTERVAL_FACTOR = 1.1;

/**
 * Calls `onEvent({ type, data })` for each published event, and `onListen()` after each connection
 * or reconnection. Events published while disconnected are lost. Returns a function that stops it.
 */
export function listenForEvents({ pool, logger, onEvent, onListen }) {
  async function startListener() {
    const client = await pool.connect();
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    try {
      await client.query('LISTEN realtime_events');
    } catch (error) {
      client.release(true);
      throw error;
    }
    onListen();

    let healthCheckTimer;
    const failure = new Promise((resolve) => {
      client.on('error', resolve);
      // A connection that stops answering emits no error, so only a statement's timeout reveals it.
      healthCheckTimer = setInterval(
        () => client.query('SELECT 1').catch(resolve),
        pool.options.query_timeout * HEALTH_CHECK_INTERVAL_FACTOR,
      );
    });

    function stopService() {
      clearInterval(healthCheckTimer);
      client.release(true);
    }
    return { failure, stopService };
  }

  return superviseService(startListener, { name: 'event listener', logger });
}
