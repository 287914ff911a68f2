import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { openView } from './support/openView';
import { test } from './support/reusedPage';
import { VIEWS } from './views';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .exclude('iframe')
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page to merge the results of cross-origin frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const view of VIEWS) {
  test(`${view.name} has no serious or critical axe violation`, async ({ page }) => {
    await openView(page, view);

    expect(await listViolations(page)).toEqual([]);
  });
}
