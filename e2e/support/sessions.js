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

/** Loads the preview with only the session of `login` in storage. `login` is null for no session. */
export async function launchPreview(page, login) {
  const session = JSON.parse(process.env.E2E_SESSIONS)[login];
  const initScript = await page.addInitScript(
    ({ apiUrl, token, user }) => {
      localStorage.clear();
      localStorage.setItem('preview-api-url', apiUrl);
      if (token) {
        localStorage.setItem('conferwell.preview-token', token);
        localStorage.setItem('conferwell.session', JSON.stringify({ state: { user }, version: 0 }));
      }
    },
    { apiUrl: API_URL, ...session },
  );
  await page.goto('/');
  // A reload keeps the storage that the app wrote.
  await initScript.dispose();
}
