import {
  launchAndFillPasswordChange,
  launchAndFillPasswordReset,
  launchAndFillRegistration,
  NEW_PASSWORD,
  typeMailedCode,
} from '../support/accountFlows';
import { device, launchAppAs } from '../support/device';
import { buildRegistration, createApplicant, createMember } from '../support/factories';
import { waitForRequest } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectText,
  openTab,
  pressButton,
  typeText,
  waitUntil,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';
import { pressWithLostResponse } from '../support/writes';

const PASSWORD_CHANGED_TEXT = 'Password changed. Your other devices are signed out.';

/** Presses `buttonName`, waits for the failure, then calls `removeFault`. */
async function submitWithFault(buttonName, removeFault) {
  await pressButton(buttonName);
  await expectControl('button', 'Retry');
  removeFault();
}

describe('Retry after a lost response', () => {
  test('reports a password change', async () => {
    await launchAndFillPasswordChange(await createMember());
    await submitWithFault('Save', device.network.dropResponses(/password/));

    await pressButton('Retry');

    await expectText(PASSWORD_CHANGED_TEXT);
  });

  test('sets a new password that was edited since', async () => {
    const member = await createMember();
    const password = 'orchard ribbon tunnel';
    await launchAndFillPasswordChange(member);
    await submitWithFault('Save', device.network.dropResponses(/password/));
    await typeText('New password', password);

    await pressButton('Retry');

    await expectText(PASSWORD_CHANGED_TEXT);
    const session = await sendRequest(null, 'POST /auth/login', { email: member.email, password });
    expect(session.user.id).toBe(member.id);
  });

  test.each([
    ['the code', /password-reset\/confirm/],
    ['the sign-in', /login/],
  ])('to %s completes a password reset', async (_description, routePattern) => {
    await launchAndFillPasswordReset(await createMember());
    await submitWithFault('Save and sign in', device.network.dropResponses(routePattern));

    await pressButton('Retry');

    await expectControl('tab', 'Queries');
    await expectText(PASSWORD_CHANGED_TEXT);
  });

  test('reports an email confirmation', async () => {
    const applicant = await createApplicant();
    await launchAppAs(applicant);
    await pressButton('Confirm your email');
    await typeMailedCode({ email: applicant.email, subject: 'Confirm' });
    await pressWithLostResponse('Confirm email');

    await pressButton('Retry');

    await expectText('Email confirmed');
  });

  test('completes a registration, with details that were edited since', async () => {
    await launchAndFillRegistration();
    await submitWithFault('Submit', device.network.dropResponses(/register/));
    await typeText('Registration number', '0765432');

    await pressButton('Retry');

    await expectText('Verification pending');
    await expectText('GMC 0765432');
  });
});

describe('Retry after a request that the server never handled', () => {
  test('reports a wrong current password', async () => {
    await launchAndFillPasswordChange(await createMember());
    await typeText('Current password', 'not the password');
    await submitWithFault('Save', device.network.rejectRequests(/password/));

    await pressButton('Retry');

    await expectText('That isn’t your current password');
  });

  test('reports another person’s email', async () => {
    const { email } = await createMember();
    await launchAndFillRegistration(buildRegistration({ email, password: NEW_PASSWORD }));
    await submitWithFault('Submit', device.network.rejectRequests(/register/));

    await pressButton('Retry');

    await expectText('An account already uses this email');
  });
});

describe('Back during a save that fails', () => {
  async function launchAndEditName() {
    await launchAppAs(await createMember());
    await openTab('Profile');
    await pressButton('Edit profile');
    await typeText('Full name', 'Amara Reid');
  }

  test.each([
    {
      screenName: 'Change password',
      fillForm: async () => launchAndFillPasswordChange(await createMember()),
      buttonName: 'Save',
      input: ['New password', NEW_PASSWORD],
    },
    {
      screenName: 'Edit profile',
      fillForm: launchAndEditName,
      buttonName: 'Save changes',
      input: ['Full name', 'Amara Reid'],
    },
    {
      screenName: 'Create account',
      fillForm: launchAndFillRegistration,
      buttonName: 'Submit',
      input: ['Full name', 'Amara Okafor'],
    },
  ])(
    'shows the error and keeps the input on $screenName',
    async ({ fillForm, buttonName, input }) => {
      const routePattern = /^(PUT \/me\/password|PATCH \/me|POST \/auth\/register)$/;
      device.network.holdResponses(routePattern);
      await fillForm();
      await pressButton(buttonName);
      await waitForRequest(routePattern);

      await pressButton('Back');
      device.network.closeConnections();

      await expectText("Can't reach the server");
      await expectInputValue(...input);
    },
  );
});

test('a programming error during a password reset reaches the crash reporter', async () => {
  const error = new TypeError('setToken failed');
  device.services.crashReporter.captureError.mockImplementation();
  device.services.tokenStorage.setToken = () => {
    throw error;
  };
  await launchAndFillPasswordReset(await createMember());

  await pressButton('Save and sign in');

  await waitUntil(() =>
    expect(device.services.crashReporter.captureError).toHaveBeenCalledWith(error),
  );
});
