import { fileURLToPath } from 'node:url';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from '../../dev/sample-data/logins.js';
import { waitUntil } from './polling.js';
import { spawnServerProcess } from './server-process.js';
import { requestAnonymously } from './server.js';

const DEV_ENTRY_POINT_PATH = fileURLToPath(new URL('../../dev/index.js', import.meta.url));

export function spawnDevProcess(environment, options = []) {
  return spawnServerProcess(environment, [DEV_ENTRY_POINT_PATH, ...options]);
}

/** Resolves once the dev entry point listens, with its `url`. */
export async function startDevProcess(environment, options) {
  const devProcess = spawnDevProcess(environment, options);
  const [, port] = await waitUntil(() => devProcess.output.stdout.match(/on port (\d+)\n/));
  return { ...devProcess, url: `http://127.0.0.1:${port}` };
}

/** `login` is a key of SAMPLE_EMAILS. */
export function requestSampleSignIn(login, server) {
  return requestAnonymously(server)
    .post('/auth/login')
    .send({ email: SAMPLE_EMAILS[login], password: SAMPLE_PASSWORD });
}
