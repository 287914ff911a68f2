import { CLOSE_CODES, closeConnections } from './protocol.js';

export const MAX_SOCKETS_PER_USER = 10;

/** Holds this instance's connections: `{ socket, userId, sessionId, watchedQueryIds }`. */
export function createConnectionRegistry() {
  const allConnections = new Set();
  const connectionsByUserId = new Map();

  function listUserConnections(userId) {
    return connectionsByUserId.get(userId) ?? [];
  }

  function listConnections() {
    return [...allConnections];
  }

  /** A connection watches every query until its client sends queries.watch. */
  function listQueryWatchers(queryId) {
    return listConnections().filter(({ watchedQueryIds }) => watchedQueryIds?.has(queryId) ?? true);
  }

  function removeConnection(connection) {
    allConnections.delete(connection);
    const { userId } = connection;
    const otherConnections = listUserConnections(userId).filter((other) => other !== connection);
    if (otherConnections.length === 0) {
      connectionsByUserId.delete(userId);
    } else {
      connectionsByUserId.set(userId, otherConnections);
    }
  }

  // Evicts the oldest, because a phone that changes network leaves a half-open socket.
  function addConnection(connection) {
    const connections = [...listUserConnections(connection.userId), connection];
    allConnections.add(connection);
    connectionsByUserId.set(connection.userId, connections);
    connection.socket.once('close', () => removeConnection(connection));

    const evictedConnections = connections.slice(0, -MAX_SOCKETS_PER_USER);
    evictedConnections.forEach(removeConnection);
    closeConnections(
      evictedConnections,
      CLOSE_CODES.policyViolation,
      `user has more than ${MAX_SOCKETS_PER_USER} sockets`,
    );
  }

  return { addConnection, listConnections, listQueryWatchers, listUserConnections };
}
