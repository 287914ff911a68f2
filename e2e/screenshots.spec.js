// `npm run screenshots` writes screenshots/VARIANT/VIEW.STATE.png.
import { expect, test } from '@playwright/test';
import { openView } from './support/openView';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './support/settings';
import { VIEWS } from './views';

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { name: 'small', colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT },
];

/** Captures until two screenshots in a row are equal, which means that layout has finished. */
async function saveStableScreenshot(page, path) {
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(async () => {
      const image = await page.screenshot({ path, animations: 'disabled' });
      const isStable = image.equals(previousImage);
      previousImage = image;
      return isStable;
    })
    .toBe(true);
}

for (const view of VIEWS) {
  for (const state of ['content', ...(view.states ?? [])]) {
    test(`captures ${view.name}.${state}`, async ({ page }) => {
      await openView(page, view, state);

      for (const { name, colorScheme, viewport } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        await saveStableScreenshot(page, `screenshots/${name}/${view.name}.${state}.png`);
      }
      // Cancels pending requests, because unrouteAll would pass a held write to the shared server.
      await page.goto('about:blank');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    });
  }
}
