import { device, launchAppAs } from '../support/device';
import {
  createBookmark,
  createHubItem,
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  suspendUser,
} from '../support/factories';
import {
  expectUnreadCount,
  fillNewQuery,
  openHubItem,
  openQuery,
  openSecurity,
  signIn,
  signOut,
} from '../support/flows';
import { waitForRequest, waitForSocket, waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectText,
  listTexts,
  openTab,
  pressButton,
  pressButtons,
  toggleSwitch,
  waitUntil,
} from '../support/screen';
import { readStorage, waitUntilErased, waitUntilStored } from '../support/storage';
import { sendRequest } from '../support/workerServer';

const DRAFT_TITLE = 'Unsent question about lithium';

async function writeQueryDraft() {
  await fillNewQuery({ title: DRAFT_TITLE });
  await pressButton('Close');
}

describe('signing out', () => {
  test('signing out ends the session on the server and deletes the token', async () => {
    const member = await createMember();
    await launchAppAs(member);

    await signOut();

    await waitUntil(() => expect(sendRequest(member, 'GET /me')).rejects.toThrow('invalid_token'));
    expect(await device.services.tokenStorage.getToken()).toBeNull();
  });

  test('signing out erases the cache', async () => {
    const [member, query] = await Promise.all([createMember(), createQuery()]);
    await launchAppAs(member);
    await waitUntilStored(query.title);

    await signOut();
    await waitUntilIdle();

    expect(await readStorage()).not.toContain(query.title);
    expect(await readStorage()).not.toContain(member.email);
  });

  test('signing out with a draft warns first', async () => {
    await launchAppAs(await createMember());
    await writeQueryDraft();
    await openTab('Profile');

    await pressButton('Sign out');

    await expectText('You have an unsent draft. Signing out erases it from this phone.');
  });

  test('signing out erases the drafts', async () => {
    await launchAppAs(await createMember());
    await writeQueryDraft();
    await openTab('Profile');

    await pressButtons('Sign out', 'Sign out');

    await waitUntilErased(DRAFT_TITLE);
  });
});

describe('the next account on the phone', () => {
  async function switchAccount() {
    const nextMember = await createMember({ name: 'Priya Nair' });
    await signOut();
    await signIn(nextMember);
    await openTab('Profile');
    await expectText('Priya Nair');
    return nextMember;
  }

  test('sees nothing from the previous account’s reads in flight', async () => {
    const member = await createMember();
    const query = await createQuery({ author: member });
    await createReply({ query });
    await createBookmark({ user: member, targetType: 'query', target: query });
    const releaseResponses = device.network.holdResponses(/^GET \/(me|notifications|bookmarks)/);
    await launchAppAs(member);
    await waitForRequest(/bookmarks/);

    await switchAccount();
    releaseResponses();
    await waitUntilIdle();

    await expectText('Priya Nair');
    await expectUnreadCount(0);
    await openTab('Bookmarks');
    await expectText('No saved queries');
  });

  test('is not handed the previous account’s export', async () => {
    const releaseResponses = device.network.holdResponses(/export/);
    await launchAppAs(await createMember());
    await openSecurity();
    await pressButtons('Export my data', 'Back');
    await waitForRequest(/export/);

    await switchAccount();
    releaseResponses();
    await waitUntilIdle();

    expect(device.services.shareService.shareJsonFile).not.toHaveBeenCalled();
  });

  test('is not offered Retry for the previous account’s failed write', async () => {
    device.network.holdResponses(/^PATCH \/me/);
    await launchAppAs(await createMember());
    await openTab('Profile');
    await toggleSwitch('My advice is accepted');

    await switchAccount();
    device.network.closeConnections();
    await waitUntilIdle();

    expect(listTexts("Can't reach the server")).toEqual([]);
  });

  test('does not send the previous account’s queued write', async () => {
    const [query, hubItem] = await Promise.all([createQuery(), createHubItem()]);
    const releaseResponses = device.network.holdResponses(/^POST \/bookmarks/);
    await launchAppAs(await createMember());
    await openQuery(query);
    await pressButtons('Bookmark', 'Back');
    await openHubItem(hubItem);
    await pressButtons('Bookmark', 'Back');

    const nextMember = await switchAccount();
    releaseResponses();
    await waitUntilIdle();

    const bookmarks = await sendRequest(nextMember, 'GET /bookmarks?targetType=hub');
    expect(bookmarks.items).toEqual([]);
  });

  test('does not see the drafts of an expired session', async () => {
    const [member, nextMember] = await Promise.all([createMember(), createPharmacist()]);
    await launchAppAs(member);
    await writeQueryDraft();
    await sendRequest(member, 'POST /auth/logout');

    await signIn(nextMember);
    await pressButton('New query');

    await expectInputValue('Title', '');
  });
});

describe('losing access', () => {
  test('an expired session erases the cache', async () => {
    const [member, hubItem] = await Promise.all([createMember(), createHubItem()]);
    await launchAppAs(member);
    await waitUntilStored(hubItem.title);
    await waitForSocket();

    await sendRequest(member, 'POST /auth/logout');

    await expectText('Your session has ended. Sign in again to carry on.');
    await waitUntilErased(hubItem.title);
  });

  test('an expired session keeps the drafts', async () => {
    const member = await createMember();
    await launchAppAs(member);
    await writeQueryDraft();
    await waitForSocket();
    await sendRequest(member, 'POST /auth/logout');

    await signIn(member);
    await pressButton('New query');

    await expectInputValue('Title', DRAFT_TITLE);
  });

  test('suspension closes the open query at once and erases the cache', async () => {
    const [member, query] = await Promise.all([createMember(), createQuery()]);
    await launchAppAs(member);
    await waitUntilStored(query.title);
    await openQuery(query);

    await suspendUser(member);

    await expectText('Account suspended');
    await waitUntilIdle();
    expect(await readStorage()).not.toContain(query.title);
  });
});

describe('deleting the account', () => {
  test('deletion removes the account', async () => {
    const member = await createMember();
    await launchAppAs(member);
    await openTab('Profile');

    await pressButtons('Delete account', 'Delete my account');

    await expectText('Your account has been deleted');
    await signIn(member);
    await expectText(/^That email and password don’t match/);
  });

  test('deletion erases the drafts', async () => {
    await launchAppAs(await createMember());
    await writeQueryDraft();
    await openTab('Profile');

    await pressButtons('Delete account', 'Delete my account');

    await waitUntilErased(DRAFT_TITLE);
  });

  test('deletion erases the drafts when the session ends before the response arrives', async () => {
    const releaseResponses = device.network.holdResponses(/^DELETE \/me/);
    await launchAppAs(await createMember());
    await writeQueryDraft();
    await openTab('Profile');
    await waitForSocket();

    await pressButtons('Delete account', 'Delete my account');
    await expectControl('button', 'Sign in');
    releaseResponses();

    await waitUntilErased(DRAFT_TITLE);
  });

  test('the confirmation says that posts stay', async () => {
    await launchAppAs(await createMember());
    await openTab('Profile');

    await pressButton('Delete account');

    await expectText(/Your posts stay, under “Former member”/);
  });

  test('the confirmation links to My posts', async () => {
    await launchAppAs(await createMember());
    await openTab('Profile');

    await pressButtons('Delete account', 'Review my posts first');

    await expectText('You haven’t asked a query yet');
  });
});
