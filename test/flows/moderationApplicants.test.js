import { device } from '../support/device';
import { createApplicant, createModerator, decideApplication } from '../support/factories';
import { expectRows } from '../support/lists';
import { launchModeration, retryAfterLostResponse } from '../support/moderation';
import { waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectText,
  pressButton,
  pressButtons,
  toggleCheckbox,
  typeText,
} from '../support/screen';
import { readStorage } from '../support/storage';
import { tapButton } from '../support/taps';
import { sendRequest } from '../support/workerServer';

let moderator;

beforeEach(async () => {
  moderator = await createModerator();
});

function launchApplicants() {
  return launchModeration(moderator, 'Pending applicants');
}

function resubmitApplication(applicant) {
  const { name, profession, regulator, careSetting, specialty } = applicant;
  const application = { name, profession, regulator, careSetting, specialty };
  return sendRequest(applicant, 'PUT /me/application', {
    ...application,
    registrationNumber: '0765432',
  });
}

test('the card opens the regulator’s register and copies the number', async () => {
  const { registrationNumber } = await createApplicant();
  await launchApplicants();

  await pressButton('Check the GMC register');

  await expectControl('heading', 'gmc-uk.org');
  expect(device.services.clipboard.setText).toHaveBeenCalledWith(registrationNumber);
});

test('a number that a verified account holds is flagged', async () => {
  await createApplicant({ registrationNumber: moderator.registrationNumber });

  await launchApplicants();

  await expectText('Another account holds this number.');
});

test('a number that a verified account holds cannot be approved', async () => {
  await createApplicant({ registrationNumber: moderator.registrationNumber });
  await launchApplicants();

  await pressButtons('Approve', /^Approve .+/);

  await expectText(/already holds this registration number/);
});

test('a rejection needs a reason', async () => {
  await createApplicant();
  await launchApplicants();

  await pressButtons('Reject', 'Reject application');

  await expectText('Fill this in to continue');
});

test('a rejected applicant gets the reason', async () => {
  const applicant = await createApplicant();
  await launchApplicants();

  await pressButton('Reject');
  await typeText('Reason', 'Not on the register');
  await pressButton('Reject application');

  await expectText('No one is waiting');
  expect(await sendRequest(applicant, 'GET /me')).toMatchObject({
    status: 'rejected',
    rejectReason: 'Not on the register',
  });
});

test('the queue can be filtered by regulator', async () => {
  await createApplicant({ name: 'Nia Jones', profession: 'nurse', regulator: 'nmc' });
  await createApplicant({ name: 'Owen Hart' });
  await launchApplicants();
  await expectText('Owen Hart');

  await toggleCheckbox('NMC');

  await expectRows(/^(Nia|Owen) /, ['Nia Jones']);
});

test('a common reason is added to the typed reason', async () => {
  await createApplicant();
  await launchApplicants();
  await pressButton('Reject');
  await typeText('Reason', 'Sorry.');

  await toggleCheckbox('Not current');

  await expectInputValue(
    'Reason',
    'Sorry. The register shows that this registration isn’t current.',
  );
});

test('a resubmission shows the earlier rejection', async () => {
  const applicant = await createApplicant();
  await decideApplication(applicant, 'reject', { reason: 'Not on the register' });
  await resubmitApplication(applicant);

  await launchApplicants();

  await expectText('Not on the register');
});

test('a double tap on Approve only asks for confirmation by name', async () => {
  await createApplicant({ name: 'Nia Jones' });
  await launchApplicants();

  await tapButton('Approve');
  await tapButton('Approve Nia Jones');

  await waitUntilIdle();
  await expectText('Approve Nia Jones?');
  expect(device.network.listRequests(/approve$/)).toEqual([]);
});

test('applicants’ details are never saved on the moderator’s phone', async () => {
  const { email } = await createApplicant();
  await launchApplicants();
  await expectText(email);

  await waitUntilIdle();

  expect(await readStorage()).not.toContain(email);
});

describe.each([
  {
    decision: 'an approval',
    openSheet: () => pressButton('Approve'),
    submitLabel: 'Approve Nia Jones',
    successMessage: 'Nia Jones is now verified',
  },
  {
    decision: 'a rejection',
    openSheet: () => pressButton('Reject').then(() => toggleCheckbox('Number not found')),
    submitLabel: 'Reject application',
    successMessage: 'Nia Jones’s application was rejected',
  },
])('$decision', ({ openSheet, submitLabel, successMessage }) => {
  let applicant;

  beforeEach(async () => {
    applicant = await createApplicant({ name: 'Nia Jones' });
    await launchApplicants();
    await openSheet();
  });

  test('of details that changed closes its sheet and shows the new details', async () => {
    await resubmitApplication(applicant);

    await pressButton(submitLabel);

    await expectText(/^This changed while you were reading it/);
    await expectText('0765432');
    await expectNoControl('button', submitLabel);
  });

  test('says "Already decided" after another moderator’s decision', async () => {
    await decideApplication(applicant, 'approve');

    await pressButton(submitLabel);

    await expectText(/^Already decided/);
    await expectText('No one is waiting');
  });

  test('reports success when Retry follows a lost response', async () => {
    await retryAfterLostResponse(submitLabel);

    await expectText(successMessage);
  });
});
