import { executeSql } from '../../../test/support/database';
import { createApplicant, createMember, PASSWORD } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import {
  CODE_FAILURE_TITLE,
  CODE_REQUESTED_TEXT,
  INVALID_CODE_TEXT,
  openSecurity,
  PASSWORD_CHANGE_CONFLICT,
  pressBack,
  waitForOneTimeCode,
} from '../accountSteps';
import { countRows } from '../countRows';
import { pressBlockedBack } from '../leaving';
import { expectFieldValues } from '../steps';

const DUPLICATE_EMAIL_TEXT = 'An account already uses this email';

function changeEmail(user, email) {
  return sendRequest(user, 'PUT /me/email', { email, currentPassword: PASSWORD });
}

function confirmEmail({ user, oneTimeCode }) {
  return sendRequest(user, 'POST /me/email-confirmation/confirm', { oneTimeCode });
}

async function createEmailData() {
  const user = await createMember();
  return { user, newEmail: `new.${user.email}` };
}

async function createPendingEmailData() {
  const { user, newEmail } = await createEmailData();
  await changeEmail(user, newEmail);
  const oneTimeCode = await waitForOneTimeCode({ email: newEmail, subject: 'Confirm' });
  return { user, newEmail, oneTimeCode };
}

function openEmailConfirmation(page) {
  return openSecurity(page, /^Confirm your email/);
}

export const EMAIL_CONFIRMATION = {
  name: 'confirm an email',
  route: /^POST \/me\/email-confirmation\/confirm$/,
  createData: createPendingEmailData,
  open: openEmailConfirmation,
  fill: (page, { oneTimeCode }) => fillFields(page, { '6-digit code': oneTimeCode }),
  submitName: 'Confirm email',
  leave: pressBack,
  expectSuccess: (page) => waitForText(page, 'Email changed'),
  countResults: ({ newEmail }) => countRows('users WHERE email = $1', [newEmail]),
  conflicts: [
    {
      name: 'another account takes the email',
      changeData: ({ newEmail }) => createMember({ email: newEmail }),
      async expectOutcome(page, { user }) {
        await waitForText(page, DUPLICATE_EMAIL_TEXT);
        await waitForText(page, `you sign in with ${user.email}.`);
      },
    },
    {
      name: 'another device confirms it',
      changeData: confirmEmail,
      expectOutcome: (page, { newEmail }) =>
        waitForText(page, `You sign in with ${newEmail}, which is confirmed.`),
    },
    {
      name: 'another device cancels the change',
      changeData: ({ user }) => sendRequest(user, 'DELETE /me/pending-email'),
      expectOutcome: (page, { user }) =>
        waitForText(page, `You sign in with ${user.email}, which is confirmed.`),
    },
    {
      name: 'another device chooses a third email',
      changeData: ({ user }) => changeEmail(user, `third.${user.email}`),
      async expectOutcome(page, { user }) {
        await waitForText(page, INVALID_CODE_TEXT);
        await waitForText(page, `We’ve emailed a code to third.${user.email}.`);
      },
    },
  ],
};

export const WRITES = [
  {
    name: 'change the email',
    route: /^PUT \/me\/email$/,
    createData: createEmailData,
    open: (page) => openSecurity(page, /^Change email/),
    fill: (page, { newEmail }) => fillFields(page, { Email: newEmail, Password: PASSWORD }),
    submitName: 'Save',
    leave: pressBlockedBack,
    expectSuccess: (page, { newEmail }) =>
      waitForText(page, `We’ve emailed a code to ${newEmail}.`),
    countResults: ({ newEmail }) => countRows('users WHERE pending_email = $1', [newEmail]),
    conflicts: [
      {
        name: 'another account takes the email',
        changeData: ({ newEmail }) => createMember({ email: newEmail }),
        async expectOutcome(page, { newEmail }) {
          await waitForText(page, DUPLICATE_EMAIL_TEXT);
          await expectFieldValues(page, { Email: newEmail, Password: PASSWORD });
        },
      },
      PASSWORD_CHANGE_CONFLICT,
    ],
  },
  EMAIL_CONFIRMATION,
  {
    name: 'resend a confirmation code',
    route: /^POST \/me\/email-confirmation$/,
    async createData() {
      const user = await createApplicant();
      const [{ id: firstCodeId }] = await executeSql('SELECT id FROM one_time_codes');
      return { user, firstCodeId };
    },
    open: (page) => pressControls(page, 'Confirm your email'),
    submitName: 'Resend code',
    offlineControlName: /^(Resend code|Email me a code)$/,
    leave: pressBack,
    failureTitle: CODE_FAILURE_TITLE,
    expectSuccess: (page) => waitForText(page, CODE_REQUESTED_TEXT),
    countResults: ({ firstCodeId }) => countRows('one_time_codes WHERE id <> $1', [firstCodeId]),
  },
  {
    name: 'cancel an email change',
    route: /^DELETE \/me\/pending-email$/,
    createData: createPendingEmailData,
    open: openEmailConfirmation,
    submitName: 'Keep my current address',
    leave: pressBack,
    expectSuccess: (page) => waitForText(page, 'Email change cancelled'),
    countResults: () => countRows('users WHERE pending_email IS NULL'),
    conflicts: [
      {
        name: 'another device confirms it',
        changeData: confirmEmail,
        expectOutcome: (page, { newEmail }) =>
          waitForText(
            page,
            `The change was already confirmed, so you now sign in with ${newEmail}.`,
          ),
      },
    ],
  },
];
