// `npm run test:faults` sends every write in WRITES under each network fault and interruption.
import { expect } from '@playwright/test';
import { launchApp, test } from './faults/fixtures';
import { rejectInterception } from './faults/network';
import { WRITES } from './faults/writes';
import { getControl, pressControls, waitForText } from './support/actions';

const DOUBLE_TAP_INTERVAL_MS = 150;
const FAILURE_TEXT = 'Conferwell is briefly unavailable';

/** Returns the result of `write.createData`, with `page` ready to submit. */
async function prepareWrite(page, write) {
  const data = await write.createData();
  await launchApp(page, data.user);
  await write.open(page, data);
  await write.fill?.(page, data);
  return data;
}

/** Returns the Playwright Route of the write's request, which has not reached the server. */
async function submitAndHold({ page, network }, write) {
  const [interception] = await Promise.all([
    network.holdRequest(write.route),
    pressControls(page, write.submitName),
  ]);
  return interception;
}

/** Taps a push that opens Profile, which leaves any screen, including one whose Back is locked. */
function leaveScreen(page) {
  return page.evaluate(() =>
    globalThis.fakePushService.emitPush({ isTapped: true, data: { targetType: 'user' } }),
  );
}

async function expectAppliedOnce(page, write, data) {
  await write.expectSuccess(page, data);
  await expect.poll(() => write.countResults(data)).toBe(1);
}

for (const write of WRITES) {
  test.describe(write.name, () => {
    test('shows progress until a slow response arrives', async ({ page, network }) => {
      const data = await prepareWrite(page, write);

      const interception = await submitAndHold({ page, network }, write);

      await expect(page.locator('[aria-busy="true"]')).toBeVisible();
      await interception.continue();
      await expectAppliedOnce(page, write, data);
    });

    test('succeeds on Retry after a 503', async ({ page, network }) => {
      const data = await prepareWrite(page, write);
      network.rejectRequest(write.route);

      await pressControls(page, write.submitName);
      await waitForText(page, FAILURE_TEXT);
      await pressControls(page, 'Retry');

      await expectAppliedOnce(page, write, data);
    });

    test('applies once on Retry after a lost response', async ({ page, network }) => {
      const data = await prepareWrite(page, write);
      const interception = await submitAndHold({ page, network }, write);

      await network.setReachable(false);
      await interception.fetch();
      await interception.abort();
      await waitForText(page, "Can't reach the server");
      await network.setReachable(true);
      await pressControls(page, 'Retry');

      await expectAppliedOnce(page, write, data);
    });

    test('sends one request for a double tap', async ({ page, network }) => {
      const data = await prepareWrite(page, write);

      await getControl(page, write.submitName).dblclick({ delay: DOUBLE_TAP_INTERVAL_MS / 2 });

      await expectAppliedOnce(page, write, data);
      expect(network.countRequests(write.route)).toBe(1);
    });

    test('applies after the user leaves the screen', async ({ page, network }) => {
      const data = await prepareWrite(page, write);
      const interception = await submitAndHold({ page, network }, write);

      await leaveScreen(page);
      await interception.continue();

      await expectAppliedOnce(page, write, data);
    });

    test('reports a failure after the user leaves the screen', async ({ page, network }) => {
      await prepareWrite(page, write);
      const interception = await submitAndHold({ page, network }, write);

      await leaveScreen(page);
      await rejectInterception(interception);

      await expect(page.getByText(FAILURE_TEXT).filter({ visible: true })).toBeVisible();
    });

    test('keeps its draft and is disabled after an offline relaunch', async ({ page, network }) => {
      const data = await prepareWrite(page, write);
      await submitAndHold({ page, network }, write);

      await network.setReachable(false);
      await page.reload();
      await waitForText(page, /^Offline/);
      await write.open(page, data);

      for (const [name, text] of Object.entries(write.draft ?? {})) {
        await expect(page.getByRole('textbox', { name, exact: true })).toHaveValue(text);
      }
      await expect(getControl(page, write.submitName)).toBeDisabled();
    });

    for (const conflict of write.conflicts ?? []) {
      test(`reports the outcome when ${conflict.name}`, async ({ page, network }) => {
        const data = await prepareWrite(page, write);
        network.dropSocketFrames();
        await conflict.changeData(data);

        await pressControls(page, write.submitName);

        await conflict.expectOutcome(page, data);
      });
    }
  });
}
