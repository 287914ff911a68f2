import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { executeSqlOn } from './databases.js';
import { waitUntil } from './polling.js';
import { TEST_ENVIRONMENT, testServer } from './server.js';

const SERVER_DIRECTORY = new URL('../../', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', SERVER_DIRECTORY), 'utf8'));

const OTHER_CONNECTIONS_SQL = `
  SELECT FROM pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;

function createScriptProcess(scriptName, { scriptArguments = [], environment } = {}) {
  const [, ...nodeArguments] = scripts[scriptName].split(' ');
  const childProcess = spawn(process.execPath, [...nodeArguments, ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...TEST_ENVIRONMENT, DATABASE_URL: testServer.databaseUrl, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const streamName of Object.keys(output)) {
    childProcess[streamName].on('data', (chunk) => {
      output[streamName] += chunk;
    });
  }
  const exitCode = once(childProcess, 'close').then(([code]) => code);

  /** Resolves with the exit code. */
  function killProcess(signal = 'SIGKILL') {
    childProcess.kill(signal);
    return exitCode;
  }

  return { output, exitCode, killProcess };
}

async function waitForServerUrl({ output }) {
  const [, port] = await waitUntil(() => output.stdout.match(/(?:"port":|on port )(\d+)\D/));
  return `http://127.0.0.1:${port}`;
}

/** Runs an npm script's file on the test file's database, until it exits or the test ends. */
export function spawnScript(scriptName, options) {
  const scriptProcess = createScriptProcess(scriptName, options);
  onTestFinished(() => scriptProcess.killProcess());
  return scriptProcess;
}

/** Resolves once the script exits, with its `exitCode`, `stdout` and `stderr`. */
export async function runScript(scriptName, options) {
  const { exitCode, output } = spawnScript(scriptName, options);
  return { exitCode: await exitCode, ...output };
}

/** Runs the script start or dev, and resolves once it listens, with its `url`. */
export async function startServerProcess(scriptName, options) {
  const serverProcess = spawnScript(scriptName, options);
  return { ...serverProcess, url: await waitForServerUrl(serverProcess) };
}

/** Like startServerProcess, for every test of the enclosing describe block. */
export function setUpServerProcess(scriptName, options) {
  const serverProcess = {};
  beforeAll(async () => {
    Object.assign(serverProcess, createScriptProcess(scriptName, options));
    serverProcess.url = await waitForServerUrl(serverProcess);
  });
  afterAll(() => serverProcess.killProcess());
  return serverProcess;
}

/** A killed instance's jobs are unlocked only once pg_stat_activity has none of its connections. */
export function waitForClosedConnections() {
  return waitUntil(async () => {
    const rows = await executeSqlOn(testServer.databaseUrl, OTHER_CONNECTIONS_SQL);
    return rows.length === 0;
  });
}

export function expectOneLineFailure({ exitCode, stdout, stderr }, expectedText) {
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}
