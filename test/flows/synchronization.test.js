import { device, launchApp, launchAppAs, quitApp } from '../support/device';
import { cycleAppState, openAppLink } from '../support/deviceEvents';
import {
  acceptReply,
  createBookmark,
  createEntry,
  createHubItem,
  createMember,
  createModerator,
  createNotice,
  createQuery,
  createReply,
  eraseContent,
  hideEntry,
  removeContent,
} from '../support/factories';
import { openBookmarks, openHubItem, openQuery } from '../support/flows';
import {
  launchAndSynchronize,
  restartInAirplaneMode,
  waitUntilIdle,
  waitUntilSynchronized,
} from '../support/network';
import {
  expectControl,
  expectNoControl,
  expectNoText,
  expectText,
  openTab,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../support/screen';
import { readStorage, waitUntilErased, waitUntilStored } from '../support/storage';
import { sendRequest } from '../support/workerServer';

const WRONG_TEXT = 'The loading dose is 50 mg/kg, given once.';
const CORRECTED_TEXT = 'The loading dose is 5 mg/kg, given once.';

let member;
let colleague;

beforeEach(async () => {
  [member, colleague] = await Promise.all([createMember(), createMember({ name: 'Ben Carter' })]);
});

async function createThread() {
  const query = await createQuery({ author: member });
  return { query, reply: await createReply({ query, author: colleague, body: WRONG_TEXT }) };
}

function correctReply(reply) {
  return sendRequest(colleague, `PATCH /replies/${reply.id}`, { body: CORRECTED_TEXT });
}

/** Runs `changeContent` while the app is closed, then launches the app and lets it synchronize. */
async function relaunchAfter(changeContent) {
  await waitUntilIdle();
  await quitApp();
  await changeContent();
  await launchApp();
  await waitUntilSynchronized();
}

describe('at launch', () => {
  test.each(['query', 'reply'])(
    'a removed %s is erased from storage, with its copy in an earlier filter',
    async (targetType) => {
      const thread = await createThread();
      await launchAppAs(member);
      await toggleCheckbox('Mine');
      await openQuery(thread.query);
      await waitUntilStored(WRONG_TEXT);

      await relaunchAfter(() => eraseContent({ targetType, targetId: thread[targetType].id }));

      const storedText = await readStorage();
      expect(storedText).not.toContain(WRONG_TEXT);
      expect(storedText.includes(thread.query.title)).toBe(targetType === 'reply');
    },
  );

  test('a reply to a removed query is erased from the saved My replies', async () => {
    const query = await createQuery({ author: colleague });
    await createReply({ query, author: member, body: WRONG_TEXT });
    await launchAppAs(member);
    await openTab('Profile');
    await pressButton('My posts');
    await selectRadio('Replies');
    await waitUntilStored(WRONG_TEXT);

    await relaunchAfter(() => removeContent({ targetType: 'query', targetId: query.id }));

    expect(await readStorage()).not.toContain(WRONG_TEXT);
  });

  test('a bookmarked hub item receives its correction', async () => {
    const hubItem = await createHubItem({ author: colleague, summary: WRONG_TEXT });
    await launchAppAs(member);
    await openHubItem(hubItem);
    await pressButton('Bookmark');

    await relaunchAfter(() =>
      sendRequest(colleague, `PATCH /hub/${hubItem.id}`, { summary: CORRECTED_TEXT }),
    );

    await restartInAirplaneMode();
    await openBookmarks('Learning Hub');
    await pressButton(hubItem.title);
    await expectText(CORRECTED_TEXT);
  });

  test('a bookmarked query receives the correction of a reply', async () => {
    const { query, reply } = await createThread();
    await createBookmark({ user: member, targetType: 'query', target: query });
    await launchAppAs(member);
    await waitUntilStored(WRONG_TEXT);

    await relaunchAfter(() => correctReply(reply));

    await restartInAirplaneMode();
    await openQuery(query);
    await expectText(CORRECTED_TEXT);
  });

  test('a bookmarked entry that was hidden and restored opens offline', async () => {
    const entry = await createEntry();
    await createBookmark({ user: member, targetType: 'databank', target: entry });
    await hideEntry(entry);
    await launchAppAs(member);
    await openBookmarks('Data Bank');
    await expectText('No longer available');

    await relaunchAfter(async () =>
      sendRequest(await createModerator(), `PATCH /databank/${entry.id}`, { hidden: false }),
    );

    await restartInAirplaneMode();
    await openBookmarks('Data Bank');
    await pressButton(entry.title);
    await expectText(entry.adviceBody);
  });
});

describe('an open thread', () => {
  let query;
  let reply;

  beforeEach(async () => {
    ({ query, reply } = await createThread());
    await launchAppAs(await createMember());
    await openQuery(query);
    await expectText(WRONG_TEXT);
    await waitUntilSynchronized();
  });

  test('it updates when a corrected reply is accepted', async () => {
    await acceptReply({ reply: await correctReply(reply), queryAuthor: member });

    await expectText(CORRECTED_TEXT);
    await expectText('Resolved');
    await expectNoControl('button', 'Send reply');
  });

  test('it updates when a reply is deleted', async () => {
    await sendRequest(colleague, `DELETE /replies/${reply.id}`);

    await expectNoText(WRONG_TEXT);
  });

  test('it updates when its query is removed', async () => {
    await removeContent({ targetType: 'query', targetId: query.id });

    await expectText('No longer available');
    await waitUntilErased(WRONG_TEXT);
  });

  test('it drops the replies of a changed query when their refetch fails', async () => {
    device.network.rejectRequests(/replies/);

    await correctReply(reply);

    await expectText('This didn’t load');
    await expectNoText(WRONG_TEXT);
  });
});

test("a row's reply count includes a reply that arrived while the socket was down", async () => {
  const query = await createQuery({ author: member });
  await launchAndSynchronize(member);
  const allowSockets = device.network.blockSockets();
  await createReply({ query, author: colleague });

  allowSockets();

  await expectControl('button', /^Warfarin.*, 1 reply,/);
});

test('a 404 from /posts/changes erases nothing', async () => {
  const { query } = await createThread();
  device.network.rejectRequests(/posts\/changes/, { status: 404, code: 'not_found' });
  await launchAppAs(member);
  await openQuery(query);
  await waitUntilStored(WRONG_TEXT);

  cycleAppState();
  await waitUntilIdle();

  await restartInAirplaneMode();
  await openQuery(query);
  await expectText(WRONG_TEXT);
});

test('reading a newer query updates its stored entry while the socket is down', async () => {
  const entry = await createEntry({ adviser: colleague, adviceBody: WRONG_TEXT });
  await createBookmark({ user: member, targetType: 'databank', target: entry });
  device.network.blockSockets();
  await launchAppAs(member);
  await waitUntilStored(WRONG_TEXT);
  await waitUntilIdle();
  const notice = { kind: 'correction', body: CORRECTED_TEXT };
  await createNotice({ entry, author: colleague, ...notice });

  await pressButton(entry.title);
  await waitUntilIdle();

  await restartInAirplaneMode();
  await openBookmarks('Data Bank');
  await pressButton(entry.title);
  await expectText(CORRECTED_TEXT);
});

test('an open, unavailable entry loads when a list shows that it was unhidden', async () => {
  const entry = await createEntry();
  const member = await createMember();
  await hideEntry(entry);
  await launchAndSynchronize(member);
  openAppLink(`conferwell://databank/${entry.id}`);
  await expectText('No longer available');
  // Only the list that the notification refetches reports the entry, without its full text.
  device.network.rewriteResponses(/^POST \/posts\/changes/, (key, value) =>
    key === 'items' ? [] : value,
  );

  await sendRequest(await createModerator(), `PATCH /databank/${entry.id}`, { hidden: false });
  await createEntry({ adviser: member, title: 'Another resolved query' });

  await expectControl('button', /^Open source query/);
});
