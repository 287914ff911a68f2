import { once } from 'node:events';
import express from 'express';
import { afterAll, beforeEach } from 'vitest';

/**
 * Starts a local stand-in for gorush for the test file. It records each notification, and answers
 * with the next of `responders`, or with success when none is left.
 */
export async function setUpPushGateway() {
  const gateway = {};

  function handlePush({ body, headers }, response) {
    gateway.lastAuthorization = headers.authorization;
    gateway.notifications.push(...body.notifications);
    const respond = gateway.responders.shift();
    return respond ? respond(response) : response.json({ counts: 1, logs: [], success: 'ok' });
  }

  const httpServer = express().post('/api/push', express.json(), handlePush).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  gateway.url = `http://127.0.0.1:${httpServer.address().port}`;

  beforeEach(() => {
    gateway.notifications = [];
    gateway.responders = [];
  });
  afterAll(() => {
    httpServer.close();
  });
  return gateway;
}

export function createFailureResponder(error) {
  return (response) =>
    response.json({ counts: 1, logs: [{ type: 'failed-push', error }], success: 'ok' });
}
