import { expect } from '@playwright/test';
import { pressControls } from '../support/actions';

/** A push also closes a locked sheet, if it opens another screen than the sheet's. */
async function openScreenFromPush(page, { targetType, title }) {
  await page.evaluate((data) => globalThis.fakePushService.emitPush({ isTapped: true, data }), {
    targetType,
  });
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export function openProfileFromPush(page) {
  return openScreenFromPush(page, { targetType: 'user', title: 'Profile' });
}

export function openNotificationsFromPush(page) {
  return openScreenFromPush(page, { targetType: 'reply', title: 'Notifications' });
}

/** The `leave` of a SaveFormScreen, which ignores Back while its request is in flight. */
export async function pressBlockedBack(page) {
  await pressControls(page, /^(Back|Close)$/);
  await expect(page.getByText('Saving…')).toBeVisible();
}
