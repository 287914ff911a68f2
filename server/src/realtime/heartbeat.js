export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Pings the socket until it closes, and terminates it when a ping is unanswered at the next one. */
export function startHeartbeat(socket) {
  let isPongPending = false;

  // One timer for each socket spreads the pings over the interval, so they never block the event loop.
  const timer = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
      return;
    }
    isPongPending = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.once('close', () => clearInterval(timer));
}
