const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
// Every test signs in from the same address.
const RATE_LIMIT_PER_MINUTE = '100000';

function waitForPort(serverProcess) {
  return new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      const [, port] = line.match(/listening on port (\d+)/) ?? [];
      if (port) {
        resolve(port);
      }
    });
    serverProcess.once('exit', (exitCode) => {
      reject(new Error(`server/dev/index.js exited with code ${exitCode} before it listened`));
    });
  });
}

/** Runs the server's dev entry point on a new database, which `stopServer` drops. */
async function startDevServer({ port = 0, hasSampleData }) {
  const { buildScratchDatabaseUrl, dropDatabase } = await import('../../server/dev/databases.js');
  const databaseUrl = buildScratchDatabaseUrl();
  const options = hasSampleData ? [] : ['--no-sample-data'];

  const serverProcess = spawn(process.execPath, ['dev/index.js', ...options], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      AUTH_RATE_LIMIT_PER_MINUTE: RATE_LIMIT_PER_MINUTE,
      READ_RATE_LIMIT_PER_MINUTE: RATE_LIMIT_PER_MINUTE,
      MAX_CONCURRENT_REQUESTS_PER_USER: '1000',
      WRITE_RATE_LIMIT_PER_MINUTE: RATE_LIMIT_PER_MINUTE,
    },
  });
  const serverExit = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await serverExit;
    await dropDatabase(databaseUrl);
  }

  const apiUrl = `http://127.0.0.1:${await waitForPort(serverProcess)}`;
  return { apiUrl, databaseUrl, output: serverProcess.stdout, stopServer };
}

module.exports = { startDevServer };
