const MAX_BUFFERED_BYTES = 256 * 1024;

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  serviceRestart: 1012,
  sessionEnded: 4401,
  notVerified: 4403,
};

export function sendFrame(connections, frame) {
  const text = JSON.stringify(frame);
  for (const { socket } of connections) {
    // A client that does not read its frames would otherwise grow the send buffer without limit.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  }
}

export function closeConnections(connections, closeCode, reason) {
  for (const { socket } of connections) {
    socket.close(closeCode, reason);
  }
}
