import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { testServer } from './server.js';

const SERVER_DIRECTORY = new URL('../../', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', SERVER_DIRECTORY), 'utf8'));

/** Runs the file of an npm script as a child process, on the test file's database. */
export function runScript(scriptName, scriptArguments, environment) {
  const [, scriptPath] = scripts[scriptName].split(' ');
  const options = {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: testServer.databaseUrl, ...environment },
  };
  return new Promise((resolve) => {
    execFile(process.execPath, [scriptPath, ...scriptArguments], options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
