import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { waitUntil } from './polling.js';
import { TEST_ENVIRONMENT, testServer } from './server.js';

const ENTRY_POINT_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

/** Runs an entry point (production by default) on the test file's database until the test ends. */
export function spawnServerProcess(environment, nodeArguments = [ENTRY_POINT_PATH]) {
  const childProcess = spawn(process.execPath, nodeArguments, {
    env: { ...TEST_ENVIRONMENT, DATABASE_URL: testServer.databaseUrl, PORT: '0', ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    childProcess[streamName].on('data', (chunk) => {
      output[streamName] += chunk;
    });
  }
  const exitCode = once(childProcess, 'close').then(([code]) => code);
  onTestFinished(() => {
    childProcess.kill('SIGKILL');
    return exitCode;
  });
  return { childProcess, output, exitCode };
}

/** Resolves once the process listens, with its `url`. */
export async function startServerProcess(environment) {
  const serverProcess = spawnServerProcess(environment);
  const [, port] = await waitUntil(() => serverProcess.output.stdout.match(/"port":(\d+),/));
  return { ...serverProcess, url: `http://127.0.0.1:${port}` };
}
