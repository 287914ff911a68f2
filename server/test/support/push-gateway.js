import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeEach } from 'vitest';

function sendResult(response, notifications, logs = []) {
  response.json({ counts: notifications.length, logs, success: 'ok' });
}

/**
 * Starts a fake gorush server for the test file. It records each notification, and responds with
 * the next of `responders`, or with success when `responders` is empty.
 */
export async function setUpPushGateway() {
  const gateway = {};

  function handlePush({ body, headers }, response) {
    gateway.lastAuthorization = headers.authorization;
    gateway.notifications.push(...body.notifications);
    gateway.requestSizes.push(body.notifications.length);
    const sendResponse = gateway.responders.shift() ?? sendResult;
    return sendResponse(response, body.notifications);
  }

  const httpServer = express()
    .post('/api/push', express.json({ limit: '1mb' }), handlePush)
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  gateway.url = `http://127.0.0.1:${httpServer.address().port}`;

  beforeEach(() => {
    gateway.notifications = [];
    gateway.requestSizes = [];
    gateway.responders = [];
  });
  afterAll(() => {
    httpServer.close();
  });
  return gateway;
}

/** Returns a responder that reports `error` for the request's first notification. */
export function createFailureResponder(error) {
  return (response, notifications) =>
    sendResult(response, notifications, [
      { type: 'failed-push', notif_id: notifications[0].notif_id, error },
    ]);
}
