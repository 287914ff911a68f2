import { expect } from '@playwright/test';
import { decideApplication } from '../../test/support/factories';
import { sendRequest } from '../../test/support/workerServer';
import { fillFields, getControl, pressControls, waitForText } from '../support/actions';
import { createSession, expectSignedIn, OTHER_PASSWORD } from './accountSteps';
import { countRows } from './countRows';
import { test } from './fixtures';
import {
  expectAppliedOnce,
  prepareWrite,
  pressRetry,
  submitAndHold,
  submitAndLoseResponse,
} from './steps';
import { REGISTRATION } from './writes/auth';
import { PASSWORD_RESET } from './writes/passwords';
import { APPLICATION_EDIT, PROFILE_EDIT, PUSH_SETTING } from './writes/profile';
import { SUSPENSION } from './writes/suspensions';
import { REJECTION } from './writes/verification';

/** Returns the result of `write.createData`. */
async function prepareRetry(fixtures, write) {
  const data = await prepareWrite(fixtures, write);
  await submitAndLoseResponse(fixtures, write);
  return data;
}

test.describe('Retry after a lost response', () => {
  test('gives a new account the edited password', async ({ page, network }) => {
    const data = await prepareRetry({ page, network }, REGISTRATION);

    await fillFields(page, { Password: OTHER_PASSWORD });
    await pressRetry(page);

    await expectAppliedOnce(page, REGISTRATION, data);
    expect(await createSession(data.registration, OTHER_PASSWORD)).toHaveProperty('token');
  });

  test('creates no second account for an edited email', async ({ page, network }) => {
    await prepareRetry({ page, network }, REGISTRATION);

    await fillFields(page, { Email: 'corrected@example.org' });
    await pressRetry(page);

    await waitForText(page, 'Verification pending');
    await waitForText(page, 'corrected@example.org');
    expect(await countRows('users')).toBe(1);
  });

  test('resets to the edited password', async ({ page, network }) => {
    const { member } = await prepareRetry({ page, network }, PASSWORD_RESET);

    await fillFields(page, { 'New password': OTHER_PASSWORD });
    await pressRetry(page);

    await PASSWORD_RESET.expectSuccess(page);
    expect(await createSession(member, OTHER_PASSWORD)).toHaveProperty('token');
  });

  test('saves a profile field that was edited back to its initial value', async ({
    page,
    network,
  }) => {
    const { user } = await prepareRetry({ page, network }, PROFILE_EDIT);

    await fillFields(page, { Specialty: user.specialty });
    await pressRetry(page);

    await waitForText(page, 'Changes saved');
    expect(await sendRequest(user, 'GET /me')).toMatchObject({ specialty: user.specialty });
  });

  test('reports an application edit that was approved since as sent', async ({ page, network }) => {
    const { user } = await prepareRetry({ page, network }, APPLICATION_EDIT);

    await decideApplication(await sendRequest(user, 'GET /me'), 'approve');
    await pressRetry(page);

    await waitForText(page, 'Details sent for checking');
    await expectSignedIn(page);
  });

  for (const write of [REJECTION, SUSPENSION]) {
    test(`reports that an edited reason to ${write.name} was not applied`, async ({
      page,
      network,
    }) => {
      await prepareRetry({ page, network }, write);

      await fillFields(page, { Reason: 'The register shows another name.' });
      await pressRetry(page);

      await waitForText(page, /^Already decided: .* with an earlier reason\.$/);
    });
  }
});

test('a late response to one push setting does not revert another', async ({ page, network }) => {
  await prepareWrite({ page, network }, PUSH_SETTING);
  const interception = await submitAndHold({ page, network }, PUSH_SETTING);
  const response = await interception.fetch();
  await pressControls(page, 'My advice is accepted');
  await expect.poll(() => countRows('users WHERE NOT push_accepted')).toBe(1);

  await interception.fulfill({ response });

  await network.waitForIdle();
  await expect(getControl(page, 'My advice is accepted')).not.toBeChecked();
});
