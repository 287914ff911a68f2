import { CLOSE_CODES, closeConnections } from './protocol.js';

/** Applies an event from the event channel to this instance's connections. */
export function dispatchEvent(event, { registry, deliveryQueue }) {
  const { userId, sessionId, queryId } = event.data;
  const userConnections = registry.listUserConnections(userId);

  switch (event.type) {
    case 'notification.created':
    case 'unread.count':
      deliveryQueue.enqueueEvent(event, userConnections);
      break;
    case 'reply.created':
      deliveryQueue.enqueueEvent(event, registry.listQueryWatchers(queryId));
      break;
    case 'session.ended':
      closeConnections(
        userConnections.filter((connection) => connection.sessionId === sessionId),
        CLOSE_CODES.sessionEnded,
      );
      break;
    case 'user.unverified':
      closeConnections(userConnections, CLOSE_CODES.notVerified);
      break;
  }
}
