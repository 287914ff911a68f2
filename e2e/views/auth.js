import { fillFields, pressControls, submitSignIn, waitForText } from '../support/actions';

export const AUTH_VIEWS = [
  { name: 'sign-in', login: null, states: ['offline'] },
  { name: 'sign-in-invalid', login: null, path: ['Sign in'] },
  {
    name: 'sign-in-rejected',
    login: null,
    async prepare(page) {
      await submitSignIn(page, { email: 'unknown@example.org', password: 'wrong password' });
      await waitForText(page, 'don’t match');
    },
  },
  { name: 'create-account', login: null, path: ['Create account'], states: ['offline'] },
  { name: 'create-account-invalid', login: null, path: ['Create account', 'Submit'] },
  { name: 'profession-sheet', login: null, path: ['Create account', 'Profession'] },
  {
    name: 'create-account-unchecked',
    login: null,
    path: ['Create account', 'Profession', 'Nurse'],
    async prepare(page) {
      await fillFields(page, {
        'Full name': 'Carys Bevan',
        Email: 'carys.bevan@example.org',
        Password: 'harbour lantern moss',
        'Registration number': '12A3456W',
        Specialty: 'Respiratory',
      });
      await pressControls(page, 'Submit');
    },
  },
  { name: 'forgot-password', login: null, path: ['Forgot password?'] },
  {
    name: 'reset-password',
    login: null,
    path: ['Forgot password?'],
    async prepare(page) {
      await fillFields(page, { Email: 'carys.bevan@example.org' });
      await pressControls(page, 'I already have a code');
    },
  },
  { name: 'community-rules', login: null, path: ['Community rules'] },
  { name: 'privacy', login: null, path: ['Privacy and contact'] },
  { name: 'disclaimer', login: 'pending', path: ['Disclaimer'] },
  { name: 'verification-pending', login: 'pending', states: ['offline'] },
  {
    name: 'verification-rejected',
    login: 'rejected',
    requestPath: /^\/(me|auth\/login)$/,
    states: ['longest-text'],
  },
  { name: 'verification-suspended', login: 'suspended' },
  { name: 'edit-application', login: 'rejected', path: ['Edit and resubmit'] },
  { name: 'confirm-email', login: 'pending', path: [/^Confirm your email/] },
  { name: 'change-email', login: 'pending', path: [/^Change email/] },
];
