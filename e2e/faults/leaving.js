import { expect } from '@playwright/test';
import { pressControls } from '../support/actions';

/** Taps a push that opens Profile, which also closes a locked sheet. */
export async function openProfileFromPush(page) {
  await page.evaluate(() =>
    globalThis.fakePushService.emitPush({ isTapped: true, data: { targetType: 'user' } }),
  );
  await expect(page.getByRole('heading', { name: 'Profile', exact: true })).toBeVisible();
}

/** The `leave` of a SaveFormScreen, which ignores Back while its request is in flight. */
export async function pressBlockedBack(page) {
  await pressControls(page, /^(Back|Close)$/);
  await expect(page.getByText('Saving…')).toBeVisible();
}
