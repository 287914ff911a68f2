import { DRAFT_TITLE, writeQueryDraft } from '../support/accountFlows';
import { device, launchAppAs, restartApp } from '../support/device';
import { cycleAppState, tapPush } from '../support/deviceEvents';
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
  openHubItem,
  openQuery,
  openSecurity,
  signIn,
  signOut,
} from '../support/flows';
import { setAirplaneMode, waitForRequest, waitForSocket, waitUntilIdle } from '../support/network';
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

describe('signing out', () => {
  test('signing out ends the session on the server and deletes the token', async () => {
    const member = await createMember();
    await launchAppAs(member);

    await signOut();

    await waitUntil(() => expect(sendRequest(member, 'GET /me')).rejects.toThrow('invalid_token'));
    expect(await device.services.tokenStorage.getToken()).toBeNull();
  });

  test.each([
    ['reconnecting', () => {}],
    ['restarting and reconnecting', restartApp],
  ])('signing out offline ends the session after %s', async (_description, runOfflineStep) => {
    const member = await createMember();
    await launchAppAs(member);
    await setAirplaneMode(true);
    await signOut();
    await runOfflineStep();
    await waitUntilIdle();

    await setAirplaneMode(false);

    await waitUntil(async () =>
      expect(await device.services.tokenStorage.getSignedOutTokens()).toEqual([]),
    );
    await expect(sendRequest(member, 'GET /me')).rejects.toThrow('invalid_token');
  });

  test('a failed sign-out request is retried without affecting the next session', async () => {
    const [member, nextMember] = await Promise.all([createMember(), createPharmacist()]);
    const removeFault = device.network.rejectRequests(/logout/);
    await launchAppAs(member);
    await signOut();
    await signIn(nextMember);
    await expectControl('tab', 'Queries');
    await waitUntilIdle();

    removeFault();
    cycleAppState();

    await waitUntil(() => expect(sendRequest(member, 'GET /me')).rejects.toThrow('invalid_token'));
    const token = await device.services.tokenStorage.getToken();
    expect(await sendRequest({ token }, 'GET /me')).toMatchObject({ id: nextMember.id });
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

  test('does not receive the previous account’s export', async () => {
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

  test('is shown no error for the previous account’s failed write', async () => {
    device.network.holdResponses(/^PATCH \/me/);
    await launchAppAs(await createMember());
    await openTab('Profile');
    await toggleSwitch('My advice is accepted');
    await waitForRequest(/^PATCH \/me/);

    await switchAccount();
    device.network.closeConnections();
    await waitUntilIdle();

    expect(listTexts(/^(Can't reach the server|Your last change|Retry$)/)).toEqual([]);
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

  test('does not open the target of the previous account’s push', async () => {
    const [member, query] = await Promise.all([createMember(), createQuery()]);
    await launchAppAs(member);
    await switchAccount();

    tapPush({ userId: member.id, targetType: 'query', targetId: query.id });
    await waitUntilIdle();

    expect(listTexts(query.body)).toEqual([]);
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

  test('an expired session dismisses its delivered pushes', async () => {
    const member = await createMember();
    await sendRequest(member, 'POST /auth/logout');

    await launchAppAs(member);

    await expectControl('button', 'Sign in');
    expect(device.services.pushService.calls).toContainEqual({ method: 'dismissPushes' });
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
