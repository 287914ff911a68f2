import { launchAppAs } from '../support/device';
import {
  createEntry,
  createMember,
  createNotice,
  createPharmacist,
  REPLY_BODY,
  suspendUser,
} from '../support/factories';
import { openQuery } from '../support/flows';
import { pullToRefresh } from '../support/lists';
import { waitForSocket } from '../support/network';
import {
  expectNoControl,
  expectNoText,
  expectText,
  pressButtons,
  pressControl,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

let adviser;
let entry;

beforeEach(async () => {
  adviser = await createPharmacist();
  entry = await createEntry({ adviser });
});

async function launchAndOpenThread() {
  await launchAppAs(await createMember());
  await openQuery({ title: entry.title, body: REPLY_BODY });
}

async function launchAndOpenProfile(name = adviser.name) {
  await launchAndOpenThread();
  await pressControl('link', name);
  await expectText('Joined');
}

test('a byline opens the member’s details and accepted advice', async () => {
  await launchAndOpenProfile();

  await expectText('Anticoagulation (their own description)');
  await expectText(/^GPhC registration checked \w+ \d{4}$/);
  await expectText(REPLY_BODY);
});

test('a notice replaces the advice on the open profile', async () => {
  await launchAndOpenProfile();
  await waitForSocket();
  await expectText(REPLY_BODY);

  const notice = { kind: 'withdrawn', body: 'Choose another antibiotic instead.' };
  await createNotice({ entry, author: adviser, ...notice });

  await expectText(new RegExp(notice.body));
  await expectNoText(REPLY_BODY);
});

test('a changed name is shown as being checked', async () => {
  await sendRequest(adviser, 'PATCH /me', { name: 'Ben Whitty' });

  await launchAndOpenProfile('Ben Whitty');

  await expectText('Name being checked');
});

test('Block marks the profile as blocked', async () => {
  await launchAndOpenProfile();

  await pressButtons('Member options', 'Block Ben Carter', /^Block( member)?$/);

  await expectText('You blocked this member');
});

test('a suspended member’s byline is not a link', async () => {
  await suspendUser(adviser);

  await launchAndOpenThread();

  await expectNoControl('link', adviser.name);
});

test('a refresh removes the profile of a member who has been suspended', async () => {
  await launchAndOpenProfile();
  await suspendUser(adviser);

  await pullToRefresh();

  await expectText('This member no longer has a profile.');
});
