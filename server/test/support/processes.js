import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished } from 'vitest';
import { waitUntil } from './polling.js';
import { TEST_ENVIRONMENT, testServer } from './server.js';

const SERVER_DIRECTORY = new URL('../../', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', SERVER_DIRECTORY), 'utf8'));

/** Runs an npm script's file on the test file's database, until it exits or the test ends. */
export function spawnScript(scriptName, { scriptArguments = [], environment } = {}) {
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
  onTestFinished(() => {
    childProcess.kill('SIGKILL');
    return exitCode;
  });
  return { childProcess, output, exitCode };
}

/** Resolves once the script exits, with its `exitCode`, `stdout` and `stderr`. */
export async function runScript(scriptName, options) {
  const { exitCode, output } = spawnScript(scriptName, options);
  return { exitCode: await exitCode, ...output };
}

/** Runs the script start or dev, and resolves once it listens, with its `url`. */
export async function startServerProcess(scriptName, options) {
  const serverProcess = spawnScript(scriptName, options);
  const [, port] = await waitUntil(() =>
    serverProcess.output.stdout.match(/(?:"port":|on port )(\d+)\D/),
  );
  return { ...serverProcess, url: `http://127.0.0.1:${port}` };
}

export function expectOneLineFailure({ exitCode, stdout, stderr }, expectedText) {
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}
