import { readFileSync } from 'node:fs';
import { create } from 'axios';

// Jest numbers its workers from 1 in JEST_WORKER_ID, and Playwright from 0 in TEST_PARALLEL_INDEX.
const workerIndex = process.env.TEST_PARALLEL_INDEX ?? (process.env.JEST_WORKER_ID ?? 1) - 1;

export const workerServer = JSON.parse(process.env.WORKER_SERVERS)[workerIndex];

const httpClient = create({ baseURL: workerServer.apiUrl, validateStatus: null });

/** Calls the API as `user`, bypassing the proxy. `route` is like 'POST /queries'. */
export async function sendRequest(user, route, body) {
  const [method, url] = route.split(' ');
  const headers = user ? { Authorization: `Bearer ${user.token}` } : {};
  const { status, data } = await httpClient.request({ method, url, headers, data: body });
  if (status >= 400) {
    throw new Error(`${route} returned ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

/** Returns the code in the last mail to `email` that the dev server printed. */
export function readOneTimeCode({ email, subject }) {
  const mail = readFileSync(workerServer.outputPath, 'utf8')
    .split('\nTo: ')
    .findLast((text) => text.startsWith(`${email}\nSubject: ${subject}`));
  if (!mail) {
    throw new Error(`no mail to ${email} has a subject that starts with "${subject}"`);
  }
  return mail.match(/^\d{6}$/m)[0];
}
