import { expect, test } from '@playwright/test';
import { fillFields, pressControls, waitForText } from './support/actions';
import { openView } from './support/openView';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './support/settings';

const TITLE = 'Miconazole oral gel for a patient on acenocoumarol';
const ADVICE = 'Avoid the gel, because it raises the INR. Nystatin is the usual alternative.';

test('a new member’s query gets advice that a Data Bank search then finds', async ({
  page,
  browser,
}) => {
  const moderatorPage = await browser.newPage();

  await test.step('the clinician registers', async () => {
    await page.goto('/');
    await pressControls(page, 'Create account', 'Profession', 'Nurse', /^I will review any advice/);
    await fillFields(page, {
      'Full name': 'Nia Pritchard',
      Email: 'nia.pritchard@example.org',
      Password: 'harbour lantern moss',
      'Registration number': '21b 7788w',
      Specialty: 'District nursing',
    });
    await pressControls(page, 'Submit');
    await waitForText(page, 'Verification pending');
  });

  await test.step('a moderator approves them', async () => {
    await openView(moderatorPage, {});
    await moderatorPage.setViewportSize({ ...PHONE_VIEWPORT, height: 2400 });
    await pressControls(moderatorPage, 'Profile', /^Moderation/, /^Pending applicants/);
    await pressControls(moderatorPage.getByRole('group', { name: 'Nia Pritchard' }), 'Approve');
    await pressControls(moderatorPage, 'Approve Nia Pritchard');
    await waitForText(moderatorPage, 'Nia Pritchard is now verified');
  });

  await test.step('they post a query', async () => {
    await page.reload();
    await pressControls(page, 'New query', 'Category', 'Prescribing');
    await fillFields(page, {
      Title: TITLE,
      'Your query': 'Oral thrush after antibiotics. Is the gel safe with an anticoagulant?',
    });
    await pressControls(page, 'Post query');
    await waitForText(page, 'Your colleagues’ advice will appear here.');
  });

  await test.step('a colleague replies', async () => {
    await moderatorPage.reload();
    await pressControls(moderatorPage, new RegExp(TITLE));
    await fillFields(moderatorPage, { 'Your reply': ADVICE });
    await pressControls(moderatorPage, 'Send reply');
  });

  await test.step('they accept the reply, which arrives live', async () => {
    await pressControls(page, 'Accept', 'Accept advice');
    await waitForText(page, 'Accepted advice');
  });
  await moderatorPage.close();

  await pressControls(page, 'Back', 'Data Bank');
  await fillFields(page, { 'Search advice': 'micona' });

  await expect(page.getByRole('button', { name: /Accepted/ })).toHaveText([new RegExp(TITLE)]);
});

test('Send stays on a small screen under a reply of fifteen lines', async ({ page }) => {
  const keyboardHeight = 260;
  await page.setViewportSize({
    ...SMALL_PHONE_VIEWPORT,
    height: SMALL_PHONE_VIEWPORT.height - keyboardHeight,
  });
  await openView(page, { path: ['Mine', /^Restarting an SGLT2 inhibitor/] });

  await fillFields(page, { 'Your reply': 'One more line\n'.repeat(15) });

  await expect(page.getByRole('button', { name: 'Send reply' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Your reply' })).toBeInViewport({ ratio: 1 });
});

test('dragging a bookmark to the left removes it, and offers Undo', async ({ page }) => {
  await openView(page, { login: 'member', path: ['Bookmarks'] });
  const removeButton = page.getByRole('button', { name: /^Remove bookmark/ }).first();
  const name = await removeButton.getAttribute('aria-label');
  const { x, y, height } = await removeButton.boundingBox();

  await page.mouse.move(x - 20, y + height);
  await page.mouse.down();
  await page.mouse.move(x - 220, y + height, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(page.getByRole('button', { name })).toBeHidden();
});

test('the tap guard intercepts the second tap on a bookmark’s remove button', async ({ page }) => {
  await page.clock.install();
  await openView(page, { login: 'member', path: ['Bookmarks'] });
  // The request stays in flight, so the sample data is unchanged.
  await page.route(/\/bookmarks\/query\//, () => {});
  const removeButton = page.getByRole('button', { name: /^Remove bookmark/ }).first();
  const { x, y, width, height } = await removeButton.boundingBox();
  const position = [x + width / 2, y + height / 2];
  // pauseAt throws if its time has already passed in the page.
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.click(...position);

  const secondTapTarget = await page.evaluate(
    (point) => document.elementFromPoint(...point).dataset.testid,
    position,
  );
  expect(secondTapTarget).toBe('tap-guard');
});
