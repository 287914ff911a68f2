import { expect } from '@playwright/test';

const UNAVAILABLE_RESPONSE = { status: 503, json: { code: 'database_unavailable' } };
const READ_PATTERN = /^(GET \/(?!health)|POST \/posts\/changes$)/;

/**
 * Intercepts the requests and sockets that `page` opens to `apiUrl`. A `pattern` is a RegExp for a
 * request's route, such as "POST /queries", and each fault applies to the next request that matches.
 */
export async function interceptNetwork(page, apiUrl) {
  const routes = [];
  const faults = new Set();
  const sockets = [];
  const pendingRequests = new Set();
  let isReachable = true;
  let areFramesDelivered = true;
  let areReadsHeld = false;
  let reconnectionPattern;

  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  await page.route(`${apiUrl}/**`, (interception) => {
    const request = interception.request();
    const route = `${request.method()} ${new URL(request.url()).pathname}`;
    const fault = [...faults].find(({ pattern }) => pattern.test(route));
    routes.push(route);
    faults.delete(fault);
    isReachable ||= Boolean(reconnectionPattern?.test(route));
    if (!isReachable) {
      return interception.abort();
    }
    if (areReadsHeld && READ_PATTERN.test(route)) {
      return undefined;
    }
    return fault ? fault.handleRequest(interception) : interception.continue();
  });

  await page.routeWebSocket(/\/ws\?/, (socket) => {
    if (!isReachable) {
      return socket.close();
    }
    sockets.push(socket);
    const server = socket.connectToServer();
    server.onMessage((frame) => areFramesDelivered && socket.send(frame));
    return server.onClose((code, reason) => areFramesDelivered && socket.close({ code, reason }));
  });

  return {
    countRequests: (pattern) => routes.filter((route) => pattern.test(route)).length,

    /** Resolves to the Playwright Route of the request, which stays in flight until it is settled. */
    async holdRequest(pattern) {
      let heldInterception;
      faults.add({ pattern, handleRequest: (interception) => (heldInterception = interception) });
      await expect.poll(() => heldInterception, `no request matched ${pattern}`).toBeDefined();
      return heldInterception;
    },

    /** A read that starts while `value` is true never gets a response. */
    setReadsHeld(value) {
      areReadsHeld = value;
    },

    waitForIdle: () => expect.poll(() => pendingRequests.size).toBe(0),

    /** Responds with 503, without forwarding the request. */
    rejectRequest(pattern) {
      faults.add({ pattern, handleRequest: rejectInterception });
    },

    /** Stops live updates, so that the screen keeps outdated data. */
    dropSocketFrames() {
      areFramesDelivered = false;
    },

    /** Keeps the server unreachable until a request matches. */
    reconnectOnRequest(pattern) {
      reconnectionPattern = pattern;
    },

    async setReachable(value) {
      isReachable = value;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
  };
}

export function rejectInterception(interception) {
  return interception.fulfill(UNAVAILABLE_RESPONSE);
}
