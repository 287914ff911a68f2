import { executeSql } from '../support/database';
import { launchAppAs } from '../support/device';
import {
  createApplicant,
  createEntry,
  createHubItem,
  createMember,
  createModerator,
  createPharmacist,
  createQuery,
  createReply,
  createReport,
  REPLY_BODY,
} from '../support/factories';
import { openEntry, openHubItem, openQuery } from '../support/flows';
import { expectRows } from '../support/lists';
import { launchModeration } from '../support/moderation';
import { launchAndSynchronize, waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectNoControl,
  expectText,
  openTab,
  pressButton,
  pressButtons,
  selectRadio,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

let moderator;

beforeEach(async () => {
  moderator = await createModerator();
});

test('a member has no Moderation row', async () => {
  await launchAppAs(await createMember());

  await openTab('Profile');

  await expectControl('button', 'My posts');
  await expectNoControl('button', 'Moderation');
});

test('a member cannot hide an entry or remove its advice', async () => {
  const entry = await createEntry();
  await launchAppAs(await createMember());
  await openEntry(entry);

  await pressButton('Entry options');

  await expectControl('button', 'Report advice');
  await expectNoControl('button', 'Hide entry');
  await expectNoControl('button', 'Remove reply');
});

test('the Profile tab counts the waiting cases', async () => {
  await createApplicant();
  await createReport({ targetType: 'hub', targetId: (await createHubItem()).id });

  await launchAppAs(moderator);

  await expectControl('tab', 'Profile', { value: { text: '2 waiting' } });
});

test('an urgent report updates the Profile tab’s count at once', async () => {
  const hubItem = await createHubItem();
  await launchAndSynchronize(moderator);

  await createReport({ targetType: 'hub', targetId: hubItem.id, reason: 'unsafe_advice' });

  await expectControl('tab', 'Profile', { value: { text: '1 waiting' } });
});

test('each queue shows its count and the age of its oldest case', async () => {
  await createApplicant();
  await createReport({ targetType: 'hub', targetId: (await createHubItem()).id });
  await sendRequest(await createPharmacist(), 'PATCH /me', { name: 'Ben Whitlock' });
  await executeSql("UPDATE reports SET created_at = now() - interval '2 hours'");
  await executeSql("UPDATE users SET applied_at = now() - interval '2 days'");

  await launchModeration(moderator);

  await expectControl('button', 'Reports, 1 waiting, 1 urgent, Oldest 2 hours');
  await expectControl('button', 'Pending applicants, 1 waiting, Oldest 2 days');
  await expectControl('button', 'Registration checks, 1 waiting, 1 name change');
});

test('the last 30 days show the share of answered queries and the median wait', async () => {
  await createQuery();
  await createReply({ query: await createQuery() });
  await executeSql("UPDATE queries SET created_at = now() - interval '48 minutes'");

  await launchModeration(moderator);

  await expectText('50%');
  await expectText('48 min');
});

describe('a post’s menu', () => {
  test.each([
    ['Query options', 'Remove query'],
    ['Reply options', 'Remove reply'],
  ])('%s removes the post without a report', async (menuName, actionName) => {
    const query = await createQuery();
    await createReply({ query });
    await launchAppAs(moderator);
    await openQuery(query);

    await pressButtons(menuName, actionName);
    await selectRadio('Unsafe advice');
    await pressButton('Remove');

    await expectText('Removed');
    await expectRows(new RegExp(REPLY_BODY), []);
  });

  test('a removal needs a reason', async () => {
    const hubItem = await createHubItem();
    await launchAppAs(moderator);
    await openHubItem(hubItem);

    await pressButtons('Item options', 'Remove item', 'Remove');

    await expectText(/^Choose /);
  });

  test.each([
    ['Query options', createQuery, openQuery],
    ['Item options', createHubItem, openHubItem],
  ])('%s offers Unblock for a blocked author', async (menuName, createPost, openPost) => {
    const post = await createPost({ author: await createPharmacist() });
    await launchAppAs(moderator);
    await openPost(post);
    await pressButtons(menuName, 'Block Ben Carter', 'Block');
    await expectText('Ben Carter is blocked');
    await waitUntilIdle();

    await pressButtons(menuName, 'Unblock Ben Carter');

    await expectText('Ben Carter is unblocked');
  });
});
