import { expect } from '@playwright/test';
import { pressControls, waitForText } from '../support/actions';
import { launchApp } from './fixtures';

/** Returns the result of `write.createData`, with `page` ready to submit. */
export async function prepareWrite({ page, network }, write) {
  const data = await write.createData();
  await launchApp(page, data.user);
  await write.open(page, data);
  await write.fill?.(page, data);
  await network.waitForIdle();
  return data;
}

/** Returns the Playwright Route of the write's request, which has not reached the server. */
export async function submitAndHold({ page, network }, write) {
  const [interception] = await Promise.all([
    network.holdRequest(write.route),
    pressControls(page, write.submitName),
  ]);
  return interception;
}

/** Disconnects `page` while the server applies the write. */
export async function submitAndDisconnect({ page, network }, write) {
  const interception = await submitAndHold({ page, network }, write);
  await network.setReachable(false);
  await interception.fetch();
  await interception.abort();
  await waitForText(page, "Can't reach the server");
}

export async function submitAndLoseResponse({ page, network }, write) {
  await submitAndDisconnect({ page, network }, write);
  await network.setReachable(true);
}

/** A failed read can add an earlier Retry, under the header. */
export function pressRetry(page) {
  return page.getByRole('button', { name: 'Retry', exact: true }).last().click();
}

export async function expectAppliedOnce(page, write, data) {
  await write.expectSuccess(page, data);
  await expect.poll(() => write.countResults(data, page)).toBe(1);
}

export async function expectFieldValues(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await expect(page.getByRole('textbox', { name, exact: true })).toHaveValue(text);
  }
}
