import { once } from 'node:events';
import { createConnection, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to the database, through which a test injects network faults. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isRejecting = false;
  let stallPattern;

  function forwardData(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isRejecting) {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = createConnection({ host: hostname, port: port || 5432, noDelay: true });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
    clientSocket.on('data', (chunk) => {
      if (stallPattern?.test(chunk)) {
        stallPattern = undefined;
        databaseSocket.unpipe();
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  /** Closes the open connections, and rejects new ones until acceptConnections. */
  function destroyConnections() {
    isRejecting = true;
    sockets.forEach((socket) => socket.destroy());
  }

  function acceptConnections() {
    isRejecting = false;
  }

  /** Stops forwarding on the open connections without closing them, as a failover can. */
  function stallConnections() {
    sockets.forEach((socket) => socket.unpipe());
  }

  /** Stops forwarding the responses of the next connection whose SQL matches `pattern`. */
  function stallNextStatement(pattern) {
    stallPattern = pattern;
  }

  onTestFinished(() => {
    destroyConnections();
    server.close();
  });
  return {
    databaseUrl: proxyUrl.href,
    destroyConnections,
    acceptConnections,
    stallConnections,
    stallNextStatement,
  };
}
