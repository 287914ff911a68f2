import { fillFields, pressControls, waitForText } from '../support/actions';
import { LIST_STATES } from '../support/dataStates';
import { API_URL } from '../support/settings';

const SECURITY_PATH = ['Profile', 'Security and privacy'];

export const ACCOUNT_VIEWS = [
  {
    name: 'notifications',
    path: [/^Notifications/],
    requestPath: /^\/notifications$/,
    states: LIST_STATES,
  },
  {
    name: 'profile',
    path: ['Profile'],
    requestPath: /^\/(me|auth\/login)$/,
    states: ['offline', 'longest-text'],
  },
  { name: 'edit-profile', path: ['Profile', 'Edit profile'] },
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
