import {
  buildRegistration,
  createApplicant,
  createMember,
  PASSWORD,
} from '../../../test/support/factories';
import { fillFields, pressControls, submitSignIn, waitForText } from '../../support/actions';
import {
  expectSignedIn,
  OTHER_PASSWORD,
  PASSWORD_CHANGE_CONFLICT,
  SUSPENSION_CONFLICT,
} from '../accountSteps';
import { countRows } from '../countRows';
import { pressBlockedBack } from '../leaving';
import { expectFieldValues } from '../steps';

function getRegistrationFields({ name, email, password, registrationNumber, specialty }) {
  return {
    'Full name': name,
    Email: email,
    Password: password,
    'Registration number': registrationNumber,
    Specialty: specialty,
  };
}

const SIGN_IN = {
  name: 'sign in',
  route: /^POST \/auth\/login$/,
  createData: async () => ({ member: await createMember() }),
  open: (page, { member }) => fillFields(page, { Email: member.email, Password: PASSWORD }),
  submitName: 'Sign in',
  async expectOffline(page, { member }) {
    await waitForText(page, /^Offline/);
    await submitSignIn(page, { email: member.email, password: PASSWORD });
    await waitForText(page, "Can't reach the server");
  },
  leave: (page) => pressControls(page, 'Community rules'),
  failureTitle: 'You weren’t signed in',
  expectSuccess: expectSignedIn,
  // createMember adds the first session. A lost response adds one whose token no device holds.
  countResults: () =>
    countRows('(SELECT FROM sessions GROUP BY user_id HAVING count(*) > 1) users'),
  conflicts: [
    {
      name: PASSWORD_CHANGE_CONFLICT.name,
      changeData: ({ member }) => PASSWORD_CHANGE_CONFLICT.changeData({ user: member }),
      async expectOutcome(page, { member }) {
        await waitForText(page, 'That email and password don’t match');
        await expectFieldValues(page, { Email: member.email });
      },
    },
    {
      ...SUSPENSION_CONFLICT,
      changeData: ({ member }) => SUSPENSION_CONFLICT.changeData({ user: member }),
    },
  ],
};

export const REGISTRATION = {
  name: 'create an account',
  route: /^POST \/auth\/register$/,
  createData: async () => ({ registration: buildRegistration() }),
  open: (page) => pressControls(page, 'Create account'),
  async fill(page, { registration }) {
    await fillFields(page, getRegistrationFields(registration));
    await pressControls(page, 'Profession', 'Doctor', /^I will review any advice/);
  },
  submitName: 'Submit',
  leave: pressBlockedBack,
  expectSuccess: (page) => waitForText(page, 'Verification pending'),
  countResults: () => countRows('users'),
  conflicts: [
    {
      name: 'another account takes the email',
      changeData: ({ registration: { email } }) =>
        createApplicant({ email, password: OTHER_PASSWORD }),
      async expectOutcome(page, { registration }) {
        await waitForText(page, 'An account already uses this email');
        await expectFieldValues(page, getRegistrationFields(registration));
      },
    },
  ],
};

export const WRITES = [SIGN_IN, REGISTRATION];
