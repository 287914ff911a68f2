// `npm run test:faults` sends every write in WRITES under each network fault and interruption.
import { expect } from '@playwright/test';
import { test } from './faults/fixtures';
import { openProfileFromPush } from './faults/leaving';
import { rejectInterception } from './faults/network';
import {
  expectAppliedOnce,
  expectFieldValues,
  prepareWrite,
  pressRetry,
  submitAndDisconnect,
  submitAndHold,
} from './faults/steps';
import { WRITES } from './faults/writes';
import { getControl, pressControls, waitForText } from './support/actions';

const DOUBLE_TAP_INTERVAL_MS = 150;
const FAILURE_TEXT = 'Conferwell is briefly unavailable';

function expectBusyElement(page) {
  return expect(page.locator('[aria-busy="true"]:visible').first()).toBeVisible();
}

async function expectDisabledWithDraft({ page, network }, write, data) {
  await waitForText(page, /^Offline/);
  await write.open(page, data);
  await expectFieldValues(page, write.draft ?? {});
  // react-native-web omits aria-disabled from a control that takes presses, so this presses it.
  await expect(page.getByTestId('tap-guard')).toBeHidden();
  await getControl(page, write.offlineControlName ?? write.submitName).click({ force: true });
  await waitForText(page, 'You can do this when you’re back online.');
  expect(network.countRequests(write.route)).toBe(1);
}

for (const write of WRITES) {
  const {
    expectProgress = expectBusyElement,
    leave = openProfileFromPush,
    expectSuccessAfterLeaving = write.expectSuccess,
  } = write;

  test.describe(write.name, () => {
    test('shows progress until a slow response arrives', async ({ page, network }) => {
      const data = await prepareWrite({ page, network }, write);

      const interception = await submitAndHold({ page, network }, write);

      await expectProgress(page, data);
      await interception.continue();
      await expectAppliedOnce(page, write, data);
    });

    test('succeeds on Retry after a 503', async ({ page, network }) => {
      const data = await prepareWrite({ page, network }, write);
      network.rejectRequest(write.route);

      await pressControls(page, write.submitName);
      await waitForText(page, FAILURE_TEXT);
      await pressRetry(page);

      await expectAppliedOnce(page, write, data);
    });

    test('applies once on Retry after a lost response', async ({ page, network }) => {
      const data = await prepareWrite({ page, network }, write);

      await submitAndDisconnect({ page, network }, write);
      // An earlier reconnection could read the result, which removes Retry.
      network.reconnectOnRequest(write.route);
      await pressRetry(page);

      await expectAppliedOnce(page, write, data);
    });

    test('sends one request for a double tap', async ({ page, network }) => {
      const data = await prepareWrite({ page, network }, write);

      await getControl(page, write.submitName).dblclick({ delay: DOUBLE_TAP_INTERVAL_MS / 2 });

      await expectAppliedOnce(page, write, data);
      expect(network.countRequests(write.route)).toBe(1);
    });

    test('applies after the user leaves the screen', async ({ page, network }) => {
      const data = await prepareWrite({ page, network }, write);
      const interception = await submitAndHold({ page, network }, write);

      await leave(page, data);
      await interception.continue();

      await expectSuccessAfterLeaving(page, data);
      await expect.poll(() => write.countResults(data, page)).toBe(1);
    });

    test('reports a failure after the user leaves the screen', async ({ page, network }) => {
      const data = await prepareWrite({ page, network }, write);
      const interception = await submitAndHold({ page, network }, write);

      await leave(page, data);
      await rejectInterception(interception);

      await waitForText(page, `${write.failureTitle ?? ''}${FAILURE_TEXT}`);
    });

    test('keeps its draft and is disabled after an offline relaunch', async ({ page, network }) => {
      const data = await prepareWrite({ page, network }, write);
      await submitAndHold({ page, network }, write);

      await network.setReachable(false);
      await page.reload();

      await (write.expectOffline?.(page, data) ??
        expectDisabledWithDraft({ page, network }, write, data));
    });

    if (write.draft) {
      test('applies once when its draft is sent again after a relaunch', async ({
        page,
        network,
      }) => {
        const data = await prepareWrite({ page, network }, write);
        const interception = await submitAndHold({ page, network }, write);
        network.dropSocketFrames();
        // A read that returns the post would delete the draft.
        network.setReadsHeld(true);
        await interception.fetch();

        await page.reload();
        await write.open(page, data);
        network.setReadsHeld(false);
        await pressControls(page, write.submitName);

        await expectAppliedOnce(page, write, data);
      });
    }

    for (const conflict of write.conflicts ?? []) {
      test(`reports the outcome when ${conflict.name}`, async ({ page, network }) => {
        const data = await prepareWrite({ page, network }, write);
        network.dropSocketFrames();
        await conflict.changeData(data);

        await pressControls(page, write.submitName);

        await conflict.expectOutcome(page, data, network);
      });
    }
  });
}
