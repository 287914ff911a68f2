// Sign out is not in WRITES, because it applies at once and revokes its token in the background.
import { expect } from '@playwright/test';
import { getControl, pressControls, waitForText } from '../support/actions';
import { createMemberData, expectSignedOut, PASSWORD_CHANGE_CONFLICT } from './accountSteps';
import { countRows } from './countRows';
import { test } from './fixtures';
import { rejectInterception } from './network';
import { expectAppliedOnce, prepareWrite, submitAndHold } from './steps';
import { ACCOUNT_DELETION } from './writes/security';

const TAP_DURATION_MS = 75;

const SIGN_OUT = {
  route: /^POST \/auth\/logout$/,
  createData: createMemberData,
  open: (page) => pressControls(page, 'Profile'),
  submitName: 'Sign out',
};

const RESPONSE_FAULTS = {
  'a slow response': (interception) => interception.continue(),
  'a 503': rejectInterception,
  async 'a lost response'(interception) {
    await interception.fetch();
    await interception.abort();
  },
};

function expectTokenErased(page, { token }) {
  return expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);
}

async function expectSessionRevoked(page, user) {
  await expect.poll(() => countRows('sessions')).toBe(0);
  await expectTokenErased(page, user);
}

test.describe('sign out', () => {
  for (const [faultName, settleRequest] of Object.entries(RESPONSE_FAULTS)) {
    test(`applies at once, and revokes the session after ${faultName}`, async ({
      page,
      network,
    }) => {
      const { user } = await prepareWrite({ page, network }, SIGN_OUT);

      const interception = await submitAndHold({ page, network }, SIGN_OUT);

      await expectSignedOut(page);
      await settleRequest(interception);
      await expectSessionRevoked(page, user);
    });
  }

  test('presses nothing on Sign in for a double tap', async ({ page, network }) => {
    const { user } = await prepareWrite({ page, network }, SIGN_OUT);

    await getControl(page, 'Sign out').dblclick({ delay: TAP_DURATION_MS });

    await expectSessionRevoked(page, user);
    await expectSignedOut(page);
    await expect(page.getByText('Fill this in to continue')).toHaveCount(0);
  });

  test('revokes the session after the user leaves Sign in', async ({ page, network }) => {
    const { user } = await prepareWrite({ page, network }, SIGN_OUT);
    const interception = await submitAndHold({ page, network }, SIGN_OUT);

    await pressControls(page, 'Community rules');
    await rejectInterception(interception);

    await expectSessionRevoked(page, user);
  });

  test('erases a token that another device revoked', async ({ page, network }) => {
    const data = await prepareWrite({ page, network }, SIGN_OUT);
    const interception = await submitAndHold({ page, network }, SIGN_OUT);

    await PASSWORD_CHANGE_CONFLICT.changeData(data);
    await interception.continue();

    await expectTokenErased(page, data.user);
  });

  test('holds after an offline relaunch, and revokes on reconnecting', async ({
    page,
    network,
  }) => {
    const { user } = await prepareWrite({ page, network }, SIGN_OUT);
    await submitAndHold({ page, network }, SIGN_OUT);

    await network.setReachable(false);
    await page.reload();

    await waitForText(page, /^Offline/);
    await expectSignedOut(page);
    await network.setReachable(true);
    await expectSessionRevoked(page, user);
  });
});

test('an account deletion completes on reconnecting after an offline relaunch', async ({
  page,
  network,
}) => {
  const data = await prepareWrite({ page, network }, ACCOUNT_DELETION);
  const interception = await submitAndHold({ page, network }, ACCOUNT_DELETION);
  await network.setReachable(false);
  await interception.fetch();
  await page.reload();
  await waitForText(page, /^Offline/);

  await network.setReachable(true);

  await expectAppliedOnce(page, ACCOUNT_DELETION, data);
});
