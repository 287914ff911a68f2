import { WebSocketServer } from 'ws';
import { receiveClientFrames } from './client-frames.js';
import { createConnectionRegistry } from './connection-registry.js';
import { createDeliveryQueue } from './delivery-queue.js';
import { listenForEvents } from './event-channel.js';
import { dispatchEvent } from './event-dispatcher.js';
import { createClientVerifier, reauthenticateSocket } from './handshake.js';
import { startHeartbeat } from './heartbeat.js';
import { CLOSE_CODES, closeConnections } from './protocol.js';

export const MAX_FRAME_BYTES = 4 * 1024;
const CLOSE_TIMEOUT_MS = 3_000;

/** Serves /ws on `httpServer`. Returns a function that closes every socket and stops it. */
export async function startSocketServer({ httpServer, pool, logger }) {
  const registry = createConnectionRegistry();
  const deliveryQueue = createDeliveryQueue({ pool, logger });
  const stopListening = await listenForEvents({
    pool,
    logger,
    onEvent: (event) => dispatchEvent(event, { registry, deliveryQueue }),
    // Sockets that are already open may have missed events. Their clients reconnect and refetch.
    onListen: () => closeConnections(registry.listConnections(), CLOSE_CODES.serviceRestart),
  });

  async function handleConnection(socket, request) {
    const { sessionId, user } = request.session;
    const connection = { socket, sessionId, userId: user.id };
    socket.on('error', (error) => logger.debug({ error, userId: user.id }, 'socket error'));
    receiveClientFrames(connection);
    startHeartbeat(socket);
    registry.addConnection(connection);

    await reauthenticateSocket(pool, { socket, request });
    deliveryQueue.enqueueEvent({ type: 'unread.count', data: { userId: user.id } }, [connection]);
  }

  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    verifyClient: createClientVerifier({ pool, logger }),
  });
  httpServer.on('upgrade', (request, tcpSocket, head) => {
    webSocketServer.handleUpgrade(request, tcpSocket, head, handleConnection);
  });

  return function stopSocketServer() {
    webSocketServer.close();
    closeConnections(registry.listConnections(), CLOSE_CODES.goingAway);
    return stopListening();
  };
}
