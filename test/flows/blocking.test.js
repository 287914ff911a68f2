import { launchAppAs } from '../support/device';
import {
  createHubItem,
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  REPLY_BODY,
} from '../support/factories';
import { openHubItem, openQuery, openSecurity } from '../support/flows';
import { expectNoText, expectText, openTab, pressButton, pressButtons } from '../support/screen';
import { sendRequest } from '../support/workerServer';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('blocking', () => {
  let blockedUser;

  beforeEach(async () => {
    blockedUser = await createPharmacist();
  });

  async function openBlockedReply() {
    const query = await createQuery({ author: member });
    await createReply({ query, author: blockedUser });
    await sendRequest(member, `PUT /blocked-users/${blockedUser.id}`);
    await launchAppAs(member);
    await openQuery(query);
  }

  test('a blocked member’s queries and hub items are removed from the loaded lists', async () => {
    const query = await createQuery({ author: blockedUser });
    const hubItem = await createHubItem({ author: blockedUser });
    await launchAppAs(member);
    await expectText(query.title);
    await openHubItem(hubItem);

    await pressButtons('Item options', 'Block Ben Carter', 'Block', 'Back');

    await expectText(/^Nothing here yet/);
    await openTab('Queries');
    await expectText('No queries yet — ask the first');
  });

  test('a blocked member’s reply is collapsed', async () => {
    await openBlockedReply();

    await expectText('Reply from a member you blocked');
    await expectNoText(REPLY_BODY);
  });

  test('Show expands a blocked member’s reply', async () => {
    await openBlockedReply();

    await pressButton('Show');

    await expectText(REPLY_BODY);
  });

  test('unblocking restores a member’s queries', async () => {
    const query = await createQuery({ author: blockedUser });
    await sendRequest(member, `PUT /blocked-users/${blockedUser.id}`);
    await launchAppAs(member);
    await openSecurity();

    await pressButtons('Blocked members', 'Unblock Ben Carter');

    await expectText('You haven’t blocked anyone');
    await pressButtons('Back', 'Back');
    await openTab('Queries');
    await expectText(query.title);
  });
});
