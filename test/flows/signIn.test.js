import { launchAndFillRegistration } from '../support/accountFlows';
import { device, launchApp, launchAppAs, restartApp } from '../support/device';
import { cycleAppState, setAppState } from '../support/deviceEvents';
import {
  buildRegistration,
  createApplicant,
  createMember,
  createQuery,
  decideApplication,
  suspendUser,
} from '../support/factories';
import { DISCLAIMER_CHECKBOX, fillRegistrationForm, signIn } from '../support/flows';
import { waitForRequest, waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectText,
  pickOption,
  pressButton,
  toggleCheckbox,
  typeText,
} from '../support/screen';
import { readStorage, waitUntilStored } from '../support/storage';
import { sendRequest } from '../support/workerServer';

describe('signing in', () => {
  test('an email with capitals and spaces signs in', async () => {
    const { email } = await createMember();
    await launchApp();

    await signIn({ email: ` ${email.toUpperCase()} ` });

    await expectText('No queries yet — ask the first');
  });

  test('a wrong password shows an inline error and keeps the email', async () => {
    const { email } = await createMember();
    await launchApp();

    await signIn({ email, password: 'not the password' });

    await expectText(/^That email and password don’t match/);
    await expectInputValue('Email', email);
    await expectNoControl('button', 'Retry');
  });

  test('a sign-in that times out shows "Can\'t reach the server"', async () => {
    const member = await createMember();
    device.services.durations.requestTimeoutMs = 20;
    device.network.holdResponses(/login/);
    await launchApp();

    await signIn(member);

    await expectText("Can't reach the server");
    await expectControl('button', 'Retry');
  });

  test('a 429 says how long to wait', async () => {
    const member = await createMember();
    const wrongCredentials = { email: member.email, password: 'not the password' };
    await Promise.allSettled(
      Array.from({ length: 10 }, () => sendRequest(null, 'POST /auth/login', wrongCredentials)),
    );
    await launchApp();

    await signIn(member);

    await expectText(/^That’s too many attempts in a short time. Try again in 1[45] minutes.$/);
  });

  test('the session is restored after a restart', async () => {
    const member = await createMember();
    await launchApp();
    await signIn(member);
    await waitUntilStored(member.email);

    await restartApp();

    await expectControl('tab', 'Queries');
  });

  test('the token is only in secure storage', async () => {
    const [member, query] = await Promise.all([createMember(), createQuery()]);
    await launchApp();

    await signIn(member);
    await waitUntilStored(query.title);

    expect(await readStorage()).not.toContain(await device.services.tokenStorage.getToken());
  });

  test('a token that secure storage cannot read leads to Sign in and is reported', async () => {
    const { crashReporter, tokenStorage } = device.services;
    const error = new Error('the keystore cannot decrypt the token');
    crashReporter.captureError.mockImplementation();
    tokenStorage.getToken.mockRejectedValueOnce(error);

    await launchAppAs(await createMember());

    await expectControl('button', 'Sign in');
    expect(crashReporter.captureError).toHaveBeenCalledWith(error);
  });

  test('the community rules are readable before sign-up', async () => {
    await launchApp();

    await pressButton('Community rules');

    await expectText('Not for emergencies');
  });

  test('the operator’s contact is readable before sign-up', async () => {
    await launchApp();

    await pressButton('Privacy and contact');

    await expectText(device.services.config.operator.contactEmail);
  });
});

describe('registration', () => {
  async function submitRegistration() {
    await toggleCheckbox(DISCLAIMER_CHECKBOX);
    await pressButton('Submit');
  }

  async function submitDentalRegistration(registrationNumber) {
    await launchApp();
    await fillRegistrationForm(buildRegistration({ registrationNumber }));
    await pickOption('Regulator', 'Other UK');
    await typeText('Regulator’s name', 'General Dental Council');
    await submitRegistration();
  }

  test('a registration number with spaces, hyphens and lower case is accepted', async () => {
    await launchApp();
    await fillRegistrationForm(buildRegistration({ registrationNumber: ' 12a-3456 e' }));
    await pickOption('Profession', 'Nurse');

    await submitRegistration();

    await expectText('NMC 12A3456E');
  });

  test('each invalid field shows its own error, and nothing is sent', async () => {
    await launchApp();
    await fillRegistrationForm(
      buildRegistration({ name: ' ', email: 'a@nhs', password: 'short', registrationNumber: '12' }),
    );

    await submitRegistration();

    await expectText('Fill this in to continue');
    await expectText('Enter an email like name@nhs.net');
    await expectText('Use at least 8 characters');
    await expectText('Use 4 to 12 letters and digits');
    await waitUntilIdle();
    expect(device.network.listRequests(/register/)).toEqual([]);
  });

  test('an invalid field that has been hidden is ignored', async () => {
    await launchAndFillRegistration();
    await pickOption('Profession', 'Other');
    await typeText('Regulator’s name', 'x'.repeat(200));
    await pickOption('Profession', 'Doctor');

    await pressButton('Submit');

    await expectText('Verification pending');
  });

  test('a profession does not replace a chosen regulator', async () => {
    await launchApp();
    await pressButton('Create account');
    await pickOption('Regulator', 'Other UK');

    await pickOption('Profession', 'Pharmacist');

    await expectControl('button', 'Profession, Pharmacist');
    await expectControl('button', 'Regulator, Other UK');
  });

  test('the checkbox also accepts the community rules, which forbid abusive content', async () => {
    await launchApp();

    await pressButton('Create account');

    await expectControl('checkbox', /I accept the community rules, which forbid abusive content/);
    await pressButton('Community rules');
    await expectText('No abusive content');
  });

  test('"Other UK" accepts the regulator’s name', async () => {
    await submitDentalRegistration('0123');

    await expectText('General Dental Council 0123');
  });

  test('"Other UK" explains a three-digit number', async () => {
    await submitDentalRegistration('123');

    await expectText('Put a zero before a three-digit GDC number.');
  });

  test('an email in use shows an error, and the other input stays', async () => {
    const { email } = await createMember();
    await launchApp();
    await fillRegistrationForm(buildRegistration({ email, name: 'Zoë O’Brien' }));

    await submitRegistration();

    await expectText('An account already uses this email');
    await expectInputValue('Full name', 'Zoë O’Brien');
  });
});

describe('verification status', () => {
  test('approval opens the tabs when the applicant returns to the app', async () => {
    const applicant = await createApplicant();
    await launchAppAs(applicant);
    await waitUntilIdle();

    setAppState('background');
    await decideApplication(applicant, 'approve');
    setAppState('active');

    await expectControl('tab', 'Queries');
  });

  test('approval opens the tabs while the applicant waits on the screen', async () => {
    device.services.durations.statusPollIntervalMs = 100;
    const applicant = await createApplicant();
    await launchAppAs(applicant);
    await waitForRequest(/^GET \/me$/);

    await decideApplication(applicant, 'approve');

    await expectControl('tab', 'Queries');
  });

  test('a rejected applicant sees the reason', async () => {
    const applicant = await createApplicant();
    await decideApplication(applicant, 'reject', { reason: 'The number is not on the register' });

    await launchAppAs(applicant);

    await expectText('The number is not on the register');
  });

  test('a rejected applicant who resubmits becomes pending', async () => {
    const applicant = await createApplicant();
    await decideApplication(applicant, 'reject', { reason: 'The number is not on the register' });
    await launchAppAs(applicant);
    await expectText('The number is not on the register');

    await pressButton('Edit and resubmit');
    await typeText('Registration number', '0765432');
    await pressButton('Resubmit');

    await expectText('Verification pending');
    await expectText('GMC 0765432');
  });

  test('a suspended user sees the reason, no tabs and no way to resubmit', async () => {
    const member = await createMember();
    await suspendUser(member, 'Repeated advertising');
    await launchApp();

    await signIn(member);

    await expectText('Account suspended');
    await expectText('Repeated advertising');
    await expectNoControl('tab');
    await expectNoControl('button', /^Edit/);
  });
});

describe('an edit of an application that was just approved', () => {
  beforeEach(async () => {
    const applicant = await createApplicant();
    await launchAppAs(applicant);
    await pressButton('Edit details');
    await typeText('Specialty', 'Frailty');
    await waitUntilIdle();
    await decideApplication(applicant, 'approve');
  });

  test.each([
    ['Resubmit', () => pressButton('Resubmit')],
    ['a refresh of the status', cycleAppState],
  ])('is reported as not saved after %s', async (_description, detectApproval) => {
    await detectApproval();

    await expectControl('tab', 'Queries');
    await expectText(/so your change wasn’t saved/);
  });
});
