import { executeSql } from '../support/database';
import { device, launchAppAs, restartApp } from '../support/device';
import { createCategory, createMember, createQuery, QUERY_TEXT } from '../support/factories';
import { expectUnreadCount, fillNewQuery, openQuery } from '../support/flows';
import { expectRows } from '../support/lists';
import { waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoText,
  expectText,
  openTab,
  pickOption,
  pressButton,
  pressButtons,
  toggleCheckbox,
  toggleSwitch,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

let member;
let categoryId;

beforeEach(async () => {
  member = await createMember();
  categoryId = (await createCategory('Renal')).id;
});

function subscribeToCategory(user) {
  return sendRequest(user, 'PUT /me/category-subscriptions', { categoryIds: [categoryId] });
}

describe('choosing categories', () => {
  test('saving from the card on Queries subscribes the member and removes the card', async () => {
    await launchAppAs(member);

    await pressButton('Choose categories');
    await toggleCheckbox('Renal');
    await pressButton('Save');

    await expectControl('checkbox', 'For you');
    await expectNoText('Where can you help?');
    expect(await sendRequest(member, 'GET /me/category-subscriptions')).toEqual({
      categoryIds: [categoryId],
    });
  });

  test('a dismissed card stays dismissed after a restart', async () => {
    await launchAppAs(member);
    await pressButton('Dismiss this suggestion');

    await restartApp();

    await expectControl('checkbox', 'For you');
    await waitUntilIdle();
    await expectNoText('Where can you help?');
  });

  test('the push switch is saved on a retry after a lost response', async () => {
    await launchAppAs(member);
    await openTab('Profile');
    await pressButton('Your categories');
    await toggleSwitch('Notify me on this phone');
    const removeFault = device.network.dropResponses(/^PUT/);
    await pressButton('Save');
    await expectControl('button', 'Retry');

    removeFault();
    await pressButton('Retry');

    await expectControl('switch', 'A query needs my help', { checked: false });
  });

  test('"For you" without categories opens the chooser, then lists the chosen ones', async () => {
    await createQuery({ categoryId, title: 'Warfarin in dialysis' });
    await createQuery({ categoryId: (await createCategory('Cardiology')).id });
    await launchAppAs(member);
    await expectText('Where can you help?');

    await toggleCheckbox('For you');
    await toggleCheckbox('Renal');
    await pressButton('Save');

    await expectRows(/^Warfarin/, ['Warfarin in dialysis']);
  });
});

test('opening a query from the list reads its help request', async () => {
  await subscribeToCategory(member);
  const query = await createQuery({ categoryId });
  await launchAppAs(member);
  await expectUnreadCount(1);

  await openQuery(query);
  await pressButton('Back');

  await expectUnreadCount(0);
});

test('the author sees how many colleagues were asked', async () => {
  await subscribeToCategory(await createMember());
  const query = await createQuery({ categoryId, author: member });
  await launchAppAs(member);

  await openQuery(query);

  await expectText('We’ve asked 1 colleague to help');
});

test('filters are restored after a restart', async () => {
  await launchAppAs(member);
  await pickOption('Status', 'Unanswered');

  await restartApp();

  await expectControl('button', 'Status, Unanswered');
});

test('an unsent draft has a row that reopens it', async () => {
  await launchAppAs(member);
  await fillNewQuery();

  await pressButtons('Close', `Draft, ${QUERY_TEXT.title}`);

  await expectInputValue('Your query', QUERY_TEXT.body);
});

test('New query says that Conferwell is not for emergencies', async () => {
  await launchAppAs(member);

  await pressButton('New query');

  await expectText(/^Conferwell is not for emergencies/);
});

test('New query has the reminder about patient details', async () => {
  await launchAppAs(member);

  await pressButton('New query');

  await expectText(/^Leave out anything that could identify a patient/);
});

test('line breaks pasted into a title become a space', async () => {
  await launchAppAs(member);

  await fillNewQuery({ title: 'Warfarin\r\n\nin dialysis' });

  await expectInputValue('Title', 'Warfarin in dialysis');
});

test('a card replaces the line breaks of a title from format version 1', async () => {
  await createQuery({ categoryId });
  await executeSql('UPDATE queries SET title = $1', ['Warfarin\n\nin dialysis']);

  await launchAppAs(member);

  await expectRows(/^Warfarin/, ['Warfarin in dialysis']);
});
