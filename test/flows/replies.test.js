import { device, launchAppAs } from '../support/device';
import {
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  createSequence,
  removeContent,
  REPLY_BODY,
} from '../support/factories';
import { expectUnreadCount, openNotifications, openQuery, sendReply } from '../support/flows';
import { expectRows, scrollThroughList } from '../support/lists';
import {
  disconnectSocket,
  waitForRequest,
  waitForSocket,
  waitUntilIdle,
  waitUntilSynchronized,
} from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectText,
  listControls,
  pickOption,
  pressButton,
  pressButtons,
  toggleCheckbox,
  toggleSwitch,
  typeText,
} from '../support/screen';
import { sendRequest } from '../support/workerServer';

const NEW_BODY = 'Check the INR on day four.';

let author;
let adviser;
let query;
let reply;

beforeEach(async () => {
  [author, adviser] = await Promise.all([createMember(), createPharmacist()]);
  query = await createQuery({ author });
  reply = await createReply({ query, author: adviser });
});

async function openThreadAs(user) {
  await launchAppAs(user);
  await openQuery(query);
  await expectText(REPLY_BODY);
}

describe('a thread', () => {
  test('it shows the disclaimer', async () => {
    await openThreadAs(author);

    await expectText(/^Peer advice never replaces your clinical judgement/);
  });

  test('it lists replies oldest first', async () => {
    await createReply({ query, author, body: NEW_BODY });

    await openThreadAs(author);

    await expectRows(/^Check the INR/, [REPLY_BODY, NEW_BODY]);
  });

  test('each byline has its author’s profession and the verified badge', async () => {
    await createReply({ query, author, body: NEW_BODY });

    await openThreadAs(author);

    await expectText(/^Pharmacist · Anticoagulation/);
    await expectText(NEW_BODY);
    expect(listControls('img', 'Verified')).toHaveLength(3);
  });

  test('a reply older than the query’s last edit is labelled', async () => {
    await sendRequest(author, `PATCH /queries/${query.id}`, { body: `${query.body} She is 80.` });
    await launchAppAs(adviser);

    await pressButton(query.title);

    await expectText('Written before the query was last edited');
  });
});

describe('changing a reply', () => {
  async function editReply() {
    await openThreadAs(adviser);
    await pressButtons('Reply options', 'Edit reply');
    await typeText('Your reply', NEW_BODY);
  }

  test('an edited reply shows its new text and "Edited"', async () => {
    await editReply();

    await pressButton('Save changes');

    await expectRows(/^Check the INR/, [NEW_BODY]);
    await expectText(/Edited/);
  });

  test('editing a removed reply fails, keeps the text and notifies no one', async () => {
    await editReply();
    await disconnectSocket();
    await removeContent({ targetType: 'reply', targetId: reply.id });
    const earlierNotifications = await sendRequest(author, 'GET /notifications');

    await pressButton('Save changes');

    await expectText('This is no longer available.');
    await expectInputValue('Your reply', NEW_BODY);
    expect(await sendRequest(author, 'GET /notifications')).toEqual(earlierNotifications);
  });

  test('deleting the only reply leaves a count of 0 in the detail and the list', async () => {
    await openThreadAs(adviser);

    await pressButtons('Reply options', 'Delete reply', 'Delete reply');

    await expectControl('heading', 'No replies yet');
    await pressButton('Back');
    await expectControl('button', /^Warfarin.*No replies yet/);
  });

  test('a query is removed from the Unanswered list once the member replies to it', async () => {
    const unansweredQuery = await createQuery({ author, title: 'Digoxin in renal impairment' });
    await launchAppAs(adviser);
    await pickOption('Status', 'Unanswered');
    await waitForRequest(/unanswered/);
    await openQuery(unansweredQuery);

    await sendReply();
    await pressButton('Back');

    await expectText('No queries match these filters');
  });
});

describe('endorsements', () => {
  test('agreement is counted by profession', async () => {
    await sendRequest(await createPharmacist(), `PUT /replies/${reply.id}/endorsement`);
    await sendRequest(await createPharmacist(), `PUT /replies/${reply.id}/endorsement`);
    await openThreadAs(author);

    await toggleCheckbox('Agree');

    await expectText('2 pharmacists and 1 doctor agree');
  });

  test('agreement can be withdrawn', async () => {
    await sendRequest(await createPharmacist(), `PUT /replies/${reply.id}/endorsement`);
    await sendRequest(author, `PUT /replies/${reply.id}/endorsement`);
    await openThreadAs(author);

    await toggleCheckbox('Agree');

    await expectText('1 pharmacist agrees');
  });

  test('editing a reply warns that its agreements are cleared', async () => {
    await sendRequest(author, `PUT /replies/${reply.id}/endorsement`);
    await openThreadAs(adviser);

    await pressButtons('Reply options', 'Edit reply');

    await expectText(/^1 member agrees with this reply. Changing it clears/);
  });

  test('agreeing with a stale version fails and shows the new text', async () => {
    device.network.blockSockets();
    await openThreadAs(author);
    await waitUntilIdle();
    await sendRequest(adviser, `PATCH /replies/${reply.id}`, { body: NEW_BODY });

    await toggleCheckbox('Agree');

    await expectText(/^This changed while you were reading it/);
    await expectText(NEW_BODY);
    await expectControl('checkbox', 'Agree', { checked: false });
  });

  test('a member cannot agree with their own reply', async () => {
    await openThreadAs(adviser);

    await expectNoControl('checkbox', 'Agree');
  });
});

describe('following', () => {
  test('a follower is notified of a new reply', async () => {
    await openThreadAs(await createMember({ name: 'Priya Nair' }));
    await toggleSwitch('Follow');
    await expectControl('switch', 'Following', { checked: true });
    await pressButton('Back');

    await createReply({ query, author });

    await openNotifications();
    await expectText('Amara Okafor replied to a query you follow');
  });

  test('replying follows the query', async () => {
    await openThreadAs(adviser);

    await expectControl('switch', 'Following', { checked: true });
  });

  test('unfollowing stops a query’s notifications', async () => {
    await openThreadAs(adviser);

    await toggleSwitch('Following');
    await expectControl('switch', 'Follow', { checked: false });
    await waitUntilIdle();
    await createReply({ query, author });

    expect(await sendRequest(adviser, 'GET /notifications')).toMatchObject({ unreadCount: 0 });
  });
});

describe('live replies', () => {
  test('a new reply appears for a member who is only reading the query', async () => {
    await openThreadAs(await createMember({ name: 'Priya Nair' }));
    await waitUntilSynchronized();

    await createReply({ query, author, body: NEW_BODY });

    await expectText(NEW_BODY);
    await expectControl('heading', '2 replies');
  });

  test('a reply that is posted while the thread loads appears', async () => {
    const releaseResponses = device.network.holdResponses(/^GET .*replies/);
    await launchAppAs(author);
    await waitForSocket();
    await openQuery(query);
    await waitForRequest(/replies/);
    await expectControl('switch', /^Follow/);

    await createReply({ query, author: adviser, body: NEW_BODY });
    await expectControl('heading', '2 replies');
    releaseResponses();

    await expectRows(/^Check the INR/, [REPLY_BODY, NEW_BODY]);
  });

  test('a reply missed by the socket appears in the open query on reconnect, and is read', async () => {
    await openThreadAs(author);
    await waitUntilSynchronized();
    const unblockSockets = device.network.blockSockets();

    await createReply({ query, author: adviser, body: NEW_BODY });
    unblockSockets();

    await expectText(NEW_BODY);
    await pressButton('Back');
    await expectUnreadCount(0);
  });

  test('a reply that arrives before the last page is loaded appears once, in order', async () => {
    const createNumberedReply = (replyNumber) =>
      createReply({ query, author: adviser, body: `Check number ${replyNumber}` });
    const laterReplies = await createSequence(44, (index) => createNumberedReply(index + 1));
    await openThreadAs(author);

    const lastReply = await createNumberedReply(46);
    await expectControl('heading', '46 replies');
    const bodies = await scrollThroughList({ pattern: /^Check/, lastText: lastReply.body });

    expect(bodies).toEqual([reply, ...laterReplies, lastReply].map(({ body }) => body));
  });
});
