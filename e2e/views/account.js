import { SAMPLE_PASSWORD } from '../../server/dev/sample-data/logins';
import { fillFields, pressControls, submitSignIn, waitForText } from '../support/actions';
import { LIST_STATES } from '../support/dataStates';
import { API_URL } from '../support/settings';

const SECURITY_PATH = ['Profile', 'Security and privacy'];

const RENAMED_MEMBER = { email: 'nia.castellano@example.org', password: SAMPLE_PASSWORD };

/** Relaunches with `fields` merged into GET /me, because other views share the sample accounts. */
async function overrideCurrentUser(page, fields) {
  await page.route(`${API_URL}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await page.reload();
}

function buildRenamedMemberView(name, path) {
  return {
    name,
    login: null,
    async prepare(page) {
      await submitSignIn(page, RENAMED_MEMBER);
      await pressControls(page, ...path);
    },
  };
}

export const ACCOUNT_VIEWS = [
  {
    name: 'notifications',
    path: [/^Notifications/],
    requestPath: /^\/notifications$/,
    states: LIST_STATES,
  },
  {
    name: 'bell-maximum-count',
    async prepare(page) {
      await page.route(new RegExp(`^${API_URL}/notifications`), (route) =>
        route.fulfill({ json: { items: [], unreadCount: 120 } }),
      );
      await page.reload();
      await waitForText(page, '99+');
    },
  },
  {
    name: 'profile',
    path: ['Profile'],
    requestPath: /^\/(me|auth\/login)$/,
    states: ['offline', 'longest-text'],
  },
  { name: 'edit-profile', path: ['Profile', 'Edit profile'] },
  { name: 'my-registration', path: ['Profile', /^My registration/] },
  buildRenamedMemberView('name-check-profile', ['Profile']),
  buildRenamedMemberView('name-check-registration', ['Profile', /^My registration/]),
  {
    name: 'confirm-email-prompt',
    async prepare(page) {
      await overrideCurrentUser(page, { emailConfirmed: false });
      await waitForText(page, 'Not now');
    },
  },
  {
    name: 'confirm-new-email',
    async prepare(page) {
      await page.route(`${API_URL}/me/email-confirmation`, (route) =>
        route.fulfill({ json: { isMailConfigured: true, hasActiveCode: true } }),
      );
      await overrideCurrentUser(page, { pendingEmail: 'amira.rahman@example.org' });
      await pressControls(page, 'Confirm your email');
    },
  },
  {
    name: 'email-already-confirmed',
    async prepare(page) {
      await overrideCurrentUser(page, { emailConfirmed: false });
      await pressControls(page, 'Confirm your email');
      await page.unroute(`${API_URL}/me`);
      // A reconnection refetches GET /me.
      await page.context().setOffline(true);
      await waitForText(page, /^Offline/);
      await page.context().setOffline(false);
      await page.getByRole('button', { name: 'Go back' }).waitFor();
    },
  },
  { name: 'appearance-sheet', path: ['Profile', /^Appearance/] },
  { name: 'delete-account-sheet', path: ['Profile', 'Delete account'] },
  {
    name: 'sign-out-sheet',
    path: ['New query'],
    async prepare(page) {
      await fillFields(page, { 'Your query': 'An unfinished query' });
      await pressControls(page, 'Close', 'Profile', 'Sign out');
    },
  },
  {
    name: 'my-queries',
    path: ['Profile', 'My posts'],
    requestPath: /^\/queries$/,
    states: ['empty'],
  },
  {
    name: 'my-replies',
    login: 'member',
    path: ['Profile', 'My posts', 'Replies'],
    requestPath: /^\/me\/replies$/,
    states: LIST_STATES,
  },
  {
    name: 'my-hub-items',
    path: ['Profile', 'My posts', 'Learning Hub'],
    requestPath: /^\/hub$/,
    states: ['empty'],
  },
  { name: 'security', path: SECURITY_PATH },
  { name: 'change-password', path: [...SECURITY_PATH, 'Change password'] },
  { name: 'sign-out-others-sheet', path: [...SECURITY_PATH, /^Sign out other devices/] },
  {
    name: 'blocked-members',
    path: [...SECURITY_PATH, 'Blocked members'],
    requestPath: /^\/blocked-users$/,
    states: LIST_STATES,
  },
  {
    name: 'app-lock',
    path: SECURITY_PATH,
    async prepare(page) {
      // The preview's stand-in for biometrics is a dialog, which Playwright dismisses by default.
      page.once('dialog', (dialog) => dialog.accept());
      await pressControls(page, /^App lock/);
      await page.getByRole('switch', { name: /^App lock/, checked: true }).waitFor();
      await page.reload();
      await waitForText(page, 'Conferwell is locked');
    },
  },
  {
    name: 'crash',
    async prepare(page) {
      await page.route(`${API_URL}/hub`, (route) => route.fulfill({ json: { items: [{}] } }));
      await pressControls(page, 'Learning Hub');
      await waitForText(page, 'Something went wrong');
    },
  },
];
