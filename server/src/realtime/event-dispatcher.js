import { CLOSE_CODES, closeConnections } from './protocol.js';

/** Applies an event from the event channel to this instance's connections. */
export function dispatchEvent(event, { registry, deliveryQueue }) {
  const { userId, sessionId, queryId, postId, isBroadcast } = event.data;
  const userConnections = registry.listUserConnections(userId);

  switch (event.type) {
    case 'notification.created':
    case 'unread.count':
      deliveryQueue.enqueueEvent(event, userConnections);
      break;
    case 'reply.created':
      deliveryQueue.enqueueEvent(event, registry.listQueryWatchers(queryId));
      break;
    case 'post.changed':
      deliveryQueue.enqueueEvent(
        { type: event.type, data: { postId } },
        isBroadcast ? registry.listConnections() : registry.listQueryWatchers(postId),
      );
      break;
    case 'categories.changed':
      deliveryQueue.enqueueEvent(event, registry.listConnections());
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
