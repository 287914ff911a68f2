import { request } from '@playwright/test';
import { SAMPLE_EMAILS, SAMPLE_PASSWORD } from '../../server/dev/sample-data/logins';
import { API_URL } from './settings';

/** Signs in once with each sample login. The workers inherit the sessions in E2E_SESSIONS. */
export async function createSampleSessions() {
  const api = await request.newContext({ baseURL: API_URL, failOnStatusCode: true });
  const sessionByLogin = {};
  for (const [login, email] of Object.entries(SAMPLE_EMAILS)) {
    const response = await api.post('/auth/login', { data: { email, password: SAMPLE_PASSWORD } });
    sessionByLogin[login] = await response.json();
  }
  await api.dispose();
  process.env.E2E_SESSIONS = JSON.stringify(sessionByLogin);
}

/** Makes `page` launch with the saved session of `login`, a key of SAMPLE_EMAILS. */
export function restoreSession(page, login) {
  return page.addInitScript(({ token, user }) => {
    localStorage.setItem('conferwell.preview-token', token);
    localStorage.setItem('conferwell.session', JSON.stringify({ state: { user }, version: 0 }));
  }, JSON.parse(process.env.E2E_SESSIONS)[login]);
}
