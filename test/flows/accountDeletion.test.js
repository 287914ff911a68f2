import { DRAFT_TITLE, writeQueryDraft } from '../support/accountFlows';
import { device, launchAppAs, restartApp } from '../support/device';
import { createMember } from '../support/factories';
import { signIn } from '../support/flows';
import { waitForSocket, waitUntilIdle } from '../support/network';
import { expectControl, expectText, openTab, pressButton, pressButtons } from '../support/screen';
import { readStorage, waitUntilErased } from '../support/storage';
import { sendRequest } from '../support/workerServer';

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

  test('the confirmation says that posts stay, and how to have them erased', async () => {
    await launchAppAs(await createMember());
    await openTab('Profile');

    await pressButton('Delete account');

    await expectText(/Your posts stay, under “Former member”/);
    await expectText(/^To have your posts erased too, ask/);
    await expectText(device.services.config.operator.contactEmail);
  });

  test('the confirmation links to My posts', async () => {
    await launchAppAs(await createMember());
    await openTab('Profile');

    await pressButtons('Delete account', 'Review my posts first');

    await expectText('You haven’t asked a query yet');
  });
});

describe('without a socket', () => {
  let member;

  beforeEach(async () => {
    member = await createMember();
    device.network.blockSockets();
    await launchAppAs(member);
    await writeQueryDraft();
    await openTab('Profile');
    await pressButton('Delete account');
    await waitUntilIdle();
  });

  test.each([
    ['Retry', () => pressButton('Retry')],
    ['a restart', restartApp],
  ])(
    '%s after a lost response reports the deletion and erases the drafts',
    async (_description, sendNextRequest) => {
      const removeFault = device.network.dropResponses(/^DELETE \/me$/);
      await pressButton('Delete my account');
      await expectControl('button', 'Retry');
      removeFault();

      await sendNextRequest();

      await expectText('Your account has been deleted');
      await waitUntilErased(DRAFT_TITLE);
    },
  );

  test('a revoked session is not reported as a deletion', async () => {
    await sendRequest(member, 'POST /auth/logout');

    await pressButton('Delete my account');

    await expectText('Your session has ended. Sign in again to carry on.');
    expect(await readStorage()).toContain(DRAFT_TITLE);
  });
});
