const HEARTBEAT_INTERVAL_MS = 25_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const FIRST_MAX_DELAY_FACTOR = 5;

// A server restart closes every socket at once, so the jitter spans the whole delay range.
function getReconnectDelay(failureCount, minDelayMs) {
  const backoffMs = minDelayMs * FIRST_MAX_DELAY_FACTOR * 2 ** failureCount;
  const maxDelayMs = Math.min(backoffMs, MAX_RECONNECT_DELAY_MS);
  return minDelayMs + Math.random() * (maxDelayMs - minDelayMs);
}

/**
 * Holds a WebSocket of JSON frames open, with a heartbeat and exponential backoff. partysocket has
 * no heartbeat, and needs a global MessageEvent, which React Native does not define.
 */
export function openSocket({ url, minReconnectDelayMs, onOpen, onFrame, onClose }) {
  let socket;
  let heartbeatTimer;
  let reconnectTimer;
  let failureCount = 0;
  let hasReceivedFrame = false;

  function sendFrame(frame) {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  }

  function closeSocket() {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    reconnectTimer = setTimeout(
      connectSocket,
      getReconnectDelay(failureCount, minReconnectDelayMs),
    );
    failureCount += 1;
  }

  // After a network change, readyState can stay OPEN although no frame arrives.
  function checkHeartbeat() {
    if (!hasReceivedFrame) {
      scheduleReconnect();
      return;
    }
    failureCount = 0;
    hasReceivedFrame = false;
    sendFrame({ type: 'ping' });
  }

  function connectSocket() {
    hasReceivedFrame = false;
    heartbeatTimer = setInterval(checkHeartbeat, HEARTBEAT_INTERVAL_MS);
    socket = new WebSocket(url);
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) => {
      hasReceivedFrame = true;
      onFrame(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      onClose(code);
    };
  }

  connectSocket();
  return { sendFrame, closeSocket };
}
