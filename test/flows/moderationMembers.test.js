import { executeSql } from '../support/database';
import {
  createEntry,
  createModerator,
  createPharmacist,
  createQuery,
  createReply,
  removeContent,
  suspendUser,
} from '../support/factories';
import { expectRows } from '../support/lists';
import { launchModeration, retryAfterLostResponse } from '../support/moderation';
import {
  expectControl,
  expectText,
  pressButton,
  pressButtons,
  selectRadio,
  typeText,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

let moderator;

beforeEach(async () => {
  moderator = await createModerator();
});

test('a member is found by name', async () => {
  await createPharmacist();
  await launchModeration(moderator);
  await pressButton('Members');

  await typeText('Name, email or number', 'CARTER');

  await expectRows(/^(Ben|Morag) /, ['Ben Carter']);
});

test('a member can be suspended', async () => {
  await createPharmacist();
  await launchModeration(moderator);

  await pressButtons('Members', 'Ben Carter', 'Suspend member');
  await typeText('Reason', 'Repeated advertising');
  await pressButton('Suspend');

  await expectControl('button', 'Reinstate member');
});

test('a suspended member can be reinstated', async () => {
  await suspendUser(await createPharmacist());
  await launchModeration(moderator);

  await pressButtons('Members', 'Ben Carter', 'Reinstate member');
  await typeText('Reason', 'Appeal upheld');
  await pressButton('Reinstate');

  await expectControl('button', 'Suspend member');
});

test('the audit log names the action, its target, its reason and the moderator', async () => {
  await suspendUser(await createPharmacist(), 'Repeated advertising');
  await launchModeration(moderator);

  await pressButton('Audit log');

  await expectText('Member suspended');
  await expectText('Ben Carter');
  await expectText('“Repeated advertising”');
  await expectText(/^Morag Stewart/);
});

test('an audit log row opens the member that it names', async () => {
  await suspendUser(await createPharmacist(), 'Repeated advertising');
  await launchModeration(moderator);

  await pressButtons('Audit log', /Member suspended/);

  await expectControl('button', 'Reinstate member');
});

test('a member’s advice can be removed from their detail', async () => {
  await createEntry({ adviser: await createPharmacist() });
  await launchModeration(moderator, 'Members', 'Ben Carter');
  await expectText('Accepted advice');

  await pressButtons('Post options', 'Remove reply');
  await selectRadio('Unsafe advice');
  await pressButtons('Remove', 'Post options');

  await expectControl('button', 'Erase text');
});

test('a removed post can be erased from the audit log', async () => {
  const reply = await createReply({ query: await createQuery() });
  await removeContent({ targetType: 'reply', targetId: reply.id });

  await launchModeration(moderator, 'Audit log', 'Erase text', 'Erase for good');

  await expectText('Post removed and erased');
  expect(await executeSql('SELECT body FROM replies')).toEqual([{ body: '' }]);
});

describe('the registration check of a name change', () => {
  let member;

  beforeEach(async () => {
    member = await createPharmacist();
    await sendRequest(member, 'PATCH /me', { name: 'Ben Whitlock' });
    await launchModeration(moderator, 'Registration checks');
    await expectText('Ben Carter');
  });

  test('Confirm verifies the new name', async () => {
    await pressButtons('Confirm', 'Confirm registration');

    await expectText('No checks are due');
    expect(await sendRequest(member, 'GET /me')).toMatchObject({ verifiedName: 'Ben Whitlock' });
  });

  test('Confirm shows a name that changed again', async () => {
    await pressButton('Confirm');
    await sendRequest(member, 'PATCH /me', { name: 'Prof Ben Whitlock' });

    await pressButton('Confirm registration');

    await expectText(/^This changed while you were reading it/);
    await expectText('Prof Ben Whitlock');
  });

  test('Confirm reports success when Retry follows a lost response', async () => {
    await pressButton('Confirm');

    await retryAfterLostResponse('Confirm registration');

    await expectText('Ben Whitlock’s registration is confirmed');
  });

  test('Suspend reports success when Retry follows a lost response', async () => {
    await pressButton('Suspend');
    await typeText('Reason', 'No longer on the register');

    await retryAfterLostResponse('Suspend');

    await expectText('Ben Whitlock is suspended');
    await expectText('No checks are due');
  });
});
