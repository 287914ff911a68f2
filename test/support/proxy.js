import { once } from 'node:events';
import { Agent, createServer, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

function createDeferred() {
  let resolvePromise;
  const promise = new Promise((resolve) => {
    resolvePromise = resolve;
  });
  return { promise, resolvePromise };
}

/**
 * Starts a loopback proxy between the app and `upstreamUrl`, which records requests and injects
 * network faults. A `pattern` is a RegExp for a request's route, such as "GET /queries?state=open".
 */
export async function startProxy(upstreamUrl) {
  const { hostname: host, port } = new URL(upstreamUrl);
  const agent = new Agent({ keepAlive: true });
  const requests = [];
  const faults = new Set();
  const upstreamResponses = [];
  const webSockets = new Set();
  let isReachable = true;
  let areSocketsAllowed = true;

  async function fetchUpstream({ method, url: path, headers }, body) {
    const upstreamRequest = createRequest({ host, port, agent, method, path, headers }).end(body);
    const [response] = await once(upstreamRequest, 'response');
    return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
  }

  async function handleRequest(request, response) {
    const route = `${request.method} ${request.url}`;
    const record = { route, state: 'pending' };
    requests.push(record);
    response.on('close', () => {
      record.state = response.writableFinished ? 'completed' : 'aborted';
    });
    if (!isReachable) {
      throw new Error(`${route} was sent while the server is unreachable`);
    }

    const requestBody = await buffer(request);
    async function forwardRequest() {
      const upstreamResponse = fetchUpstream(request, requestBody);
      upstreamResponses.push(upstreamResponse);
      record.upstreamStatus = (await upstreamResponse).status;
      return upstreamResponse;
    }
    const fault = [...faults].find(({ pattern }) => pattern.test(route));
    const { status, headers, body } = await (fault?.getResponse ?? forwardRequest)(forwardRequest);
    response.writeHead(status, headers).end(body);
  }

  function handleUpgrade({ url, headers }, socket) {
    if (!isReachable || !areSocketsAllowed) {
      socket.destroy();
      return;
    }
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const upstreamSocket = connect(port, host);
    upstreamSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    webSockets.add(socket);
    pipeline(socket, upstreamSocket, socket, () => webSockets.delete(socket));
  }

  function closeWebSockets() {
    webSockets.forEach((socket) => socket.destroy());
  }

  /** Returns a function that removes the fault. */
  function addFault(pattern, getResponse) {
    const fault = { pattern, getResponse };
    faults.add(fault);
    return () => faults.delete(fault);
  }

  // Any failure closes the connection, which the app reports as network_error.
  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  // A timeout could close an idle connection just as the app reuses it.
  server.keepAliveTimeout = 0;
  await once(server.on('upgrade', handleUpgrade).listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    listRequests: (pattern = /./) => requests.filter(({ route }) => pattern.test(route)),

    countOpenSockets: () => [...webSockets].filter(({ bytesWritten }) => bytesWritten > 0).length,

    /** Forwards each request, and delays its response until the returned function is called. */
    holdResponses(pattern) {
      const { promise, resolvePromise } = createDeferred();
      const removeFault = addFault(pattern, async (forwardRequest) => {
        const [response] = await Promise.all([forwardRequest(), promise]);
        return response;
      });
      return () => {
        removeFault();
        resolvePromise();
      };
    },

    /** Forwards each request, then closes the connection without a response. */
    dropResponses: (pattern) =>
      addFault(pattern, async (forwardRequest) => {
        await forwardRequest();
        throw new Error(`the response to ${pattern} was dropped`);
      }),

    /** Responds with `status` and `code`, without forwarding the request. */
    rejectRequests: (pattern, { status = 503, code = 'database_unavailable', headers } = {}) =>
      addFault(pattern, () => ({
        status,
        headers: { 'content-type': 'application/json', ...headers },
        body: JSON.stringify({ code, message: `the proxy rejected ${pattern}` }),
      })),

    /** Responds with a captive portal's HTML, without forwarding the request. */
    respondWithHtml: (pattern) =>
      addFault(pattern, () => ({
        status: 200,
        headers: { 'content-type': 'text/html' },
        body: '<html>Sign in to the hospital Wi-Fi</html>',
      })),

    /** Passes the server's JSON through the reviver `replaceValue`. */
    rewriteResponses: (pattern, replaceValue) =>
      addFault(pattern, async (forwardRequest) => {
        const { status, body } = await forwardRequest();
        const json = body.length > 0 ? JSON.stringify(JSON.parse(body, replaceValue)) : undefined;
        return { status, headers: { 'content-type': 'application/json' }, body: json };
      }),

    /** Closes and rejects WebSockets until the returned function is called. */
    blockSockets() {
      areSocketsAllowed = false;
      closeWebSockets();
      return () => {
        areSocketsAllowed = true;
      };
    },

    /** Fails the HTTP requests that are in flight. */
    closeConnections: () => server.closeAllConnections(),

    setReachable(value) {
      isReachable = value;
      closeWebSockets();
    },

    /** Waits for the server's work, which would otherwise overlap the next test. */
    async stopProxy() {
      isReachable = false;
      closeWebSockets();
      server.close().closeAllConnections();
      await Promise.allSettled(upstreamResponses);
      agent.destroy();
    },
  };
}
