import { createMember, PASSWORD } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import {
  CODE_FAILURE_TITLE,
  CODE_REQUESTED_TEXT,
  createSession,
  expectSignedIn,
  INVALID_CODE_TEXT,
  NEW_PASSWORD,
  openSecurity,
  OTHER_PASSWORD,
  PASSWORD_CHANGE_CONFLICT,
  pressBack,
  waitForOneTimeCode,
} from '../accountSteps';
import { countRows } from '../countRows';
import { pressBlockedBack } from '../leaving';
import { expectFieldValues } from '../steps';

const PASSWORD_CHANGED_TEXT = 'Password changed. Your other devices are signed out.';

async function openForgotPassword(page, { member }) {
  await fillFields(page, { Email: member.email });
  await pressControls(page, 'Forgot password?');
}

async function openCodeEntry(page, data) {
  await openForgotPassword(page, data);
  await pressControls(page, 'I already have a code');
}

async function countUsersWithNewPassword({ member }) {
  const { user } = await createSession(member, NEW_PASSWORD);
  return countRows('users WHERE id = $1', [user.id]);
}

const RESET_CODE_REQUEST = {
  name: 'request a reset code',
  route: /^POST \/auth\/password-reset$/,
  createData: async () => ({ member: await createMember() }),
  open: openForgotPassword,
  submitName: 'Email me a code',
  leave: pressBack,
  failureTitle: CODE_FAILURE_TITLE,
  expectSuccess: (page) => waitForText(page, 'we’ve emailed it a code'),
  expectSuccessAfterLeaving: (page) => waitForText(page, CODE_REQUESTED_TEXT),
  countResults: () => countRows('one_time_codes'),
};

export const PASSWORD_RESET = {
  name: 'reset the password',
  route: /^POST \/auth\/password-reset\/confirm$/,
  async createData() {
    const member = await createMember();
    const { email } = member;
    await sendRequest(null, 'POST /auth/password-reset', { email });
    return { member, oneTimeCode: await waitForOneTimeCode({ email, subject: 'Reset' }) };
  },
  open: openCodeEntry,
  fill: (page, { oneTimeCode }) =>
    fillFields(page, { '6-digit code': oneTimeCode, 'New password': NEW_PASSWORD }),
  submitName: 'Save and sign in',
  leave: pressBlockedBack,
  async expectSuccess(page) {
    await waitForText(page, PASSWORD_CHANGED_TEXT);
    await expectSignedIn(page);
  },
  countResults: countUsersWithNewPassword,
  conflicts: [
    {
      name: 'another device uses the code',
      changeData: ({ member: { email }, oneTimeCode }) =>
        sendRequest(null, 'POST /auth/password-reset/confirm', {
          email,
          oneTimeCode,
          password: OTHER_PASSWORD,
        }),
      async expectOutcome(page) {
        await waitForText(page, INVALID_CODE_TEXT);
        await expectFieldValues(page, { 'New password': NEW_PASSWORD });
      },
    },
  ],
};

export const WRITES = [
  RESET_CODE_REQUEST,
  {
    ...RESET_CODE_REQUEST,
    name: 'request a reset code from New password',
    open: openCodeEntry,
    expectSuccess: (page) => waitForText(page, CODE_REQUESTED_TEXT),
  },
  PASSWORD_RESET,
  {
    name: 'change the password',
    route: /^PUT \/me\/password$/,
    async createData() {
      const member = await createMember();
      return { user: member, member };
    },
    open: (page) => openSecurity(page, 'Change password'),
    fill: (page) =>
      fillFields(page, { 'Current password': PASSWORD, 'New password': NEW_PASSWORD }),
    submitName: 'Save',
    leave: pressBlockedBack,
    expectSuccess: (page) => waitForText(page, PASSWORD_CHANGED_TEXT),
    countResults: countUsersWithNewPassword,
    conflicts: [PASSWORD_CHANGE_CONFLICT],
  },
];
