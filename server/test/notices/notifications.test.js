import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { requestBookmark } from '../support/bookmarks.js';
import { requestEntryUpdate } from '../support/databank.js';
import { registerDevice } from '../support/devices.js';
import { createRows, listAllItems } from '../support/lists.js';
import { createNotice, listAdviceNotifications, requestNoticeErasure } from '../support/notices.js';
import { setUpPushServer } from '../support/push.js';
import {
  createAnsweredQuery,
  createCategory,
  createResolvedQuery,
  endorseReply,
} from '../support/queries.js';
import { decideReports, eraseTarget, hideTarget, removeTarget } from '../support/reports.js';
import { requestAs } from '../support/server.js';
import { blockUser, createVerifiedUser } from '../support/users.js';

const { listSentPushes } = setUpPushServer();

const getReplyTarget = ({ id }) => ({ targetType: 'reply', targetId: id });
const getQueryTarget = ({ queryId }) => ({ targetType: 'query', targetId: queryId });

/** Returns an accepted `reply`, and one user for each relation to it. */
async function createAdviceWithRecipients() {
  const { author: asker, adviser, query, reply } = await createResolvedQuery();
  const [subscriber, endorser, entryBookmarker, queryBookmarker, unrelatedUser] = await createRows(
    5,
    createVerifiedUser,
  );
  const subscriptionPath = `/queries/${query.id}/subscription`;
  await requestAs(asker).delete(subscriptionPath).expect(204);
  await requestAs(adviser).delete(subscriptionPath).expect(204);
  await requestAs(subscriber).put(subscriptionPath).expect(204);
  await endorseReply(endorser, reply);
  await requestBookmark(entryBookmarker, { targetType: 'databank', targetId: query.id });
  await requestBookmark(queryBookmarker, getQueryTarget(reply));
  return {
    reply,
    users: {
      asker,
      adviser,
      subscriber,
      endorser,
      entryBookmarker,
      queryBookmarker,
      unrelatedUser,
    },
  };
}

describe.each([
  ["a moderator's notice", 'correction', ({ queryId }) => createNotice({ entryId: queryId })],
  ['hiding the entry', 'hidden', ({ queryId }) => requestEntryUpdate(queryId, { hidden: true })],
  ['a third report on the advice', 'hidden', (reply) => hideTarget(getReplyTarget(reply))],
  ['removing the advice', 'removed', (reply) => removeTarget(getReplyTarget(reply))],
  ['removing the query', 'removed', (reply) => removeTarget(getQueryTarget(reply))],
])('%s', (_description, outcome, changeAdvice) => {
  let advice;

  beforeAll(async () => {
    advice = await createAdviceWithRecipients();
    await changeAdvice(advice.reply);
  });

  it.each(['asker', 'adviser', 'subscriber', 'endorser', 'entryBookmarker', 'queryBookmarker'])(
    `notifies the %s with outcome ${outcome}`,
    async (relation) => {
      expect(await listAdviceNotifications(advice.users[relation])).toMatchObject([{ outcome }]);
    },
  );

  it('does not notify an unrelated user', async () => {
    expect(await listAdviceNotifications(advice.users.unrelatedUser)).toEqual([]);
  });
});

describe('an advice_notice notification', () => {
  let category;
  let asker;
  let adviser;
  let query;
  let reply;

  beforeAll(async () => {
    category = await createCategory({ name: 'Renal' });
  });

  beforeEach(async () => {
    const resolvedQuery = await createResolvedQuery({ categoryId: category.id });
    ({ author: asker, adviser, query, reply } = resolvedQuery);
  });

  function createAdviserNotice(fields) {
    return createNotice({ entryId: query.id, author: adviser, ...fields });
  }

  it.each([
    ['correction', 'Advice you accepted was corrected'],
    ['superseded', 'Advice you accepted was superseded'],
    ['withdrawn', 'Advice you accepted was withdrawn'],
  ])('for kind %s has the text "%s" and targets the entry', async (kind, text) => {
    await createAdviserNotice({ kind });

    expect(await listAdviceNotifications(asker)).toMatchObject([
      { text, target: { type: 'databank', id: query.id, title: query.title } },
    ]);
  });

  it("is not sent to the notice's author", async () => {
    await createAdviserNotice();

    expect(await listAdviceNotifications(adviser)).toEqual([]);
  });

  it('is sent once to a user with several relations to the advice', async () => {
    await endorseReply(asker, reply);

    await createAdviserNotice();

    expect(await listAdviceNotifications(asker)).toHaveLength(1);
  });

  it("is sent to a user who blocked the notice's author", async () => {
    await blockUser(asker, adviser.id);

    await createAdviserNotice();

    expect(await listAdviceNotifications(asker)).toHaveLength(1);
  });

  it('is pushed with every push switch off', async () => {
    await registerDevice(asker);
    const pushEnabled = { replies: false, accepted: false, helpRequests: false };
    await requestAs(asker).patch('/me').send({ pushEnabled }).expect(200);

    await createAdviserNotice();

    expect(await listSentPushes()).toMatchObject([
      { message: 'Advice you accepted was corrected' },
    ]);
  });

  it('targets the thread when only the advice is removed', async () => {
    await removeTarget(getReplyTarget(reply));

    expect(await listAdviceNotifications(asker)).toMatchObject([
      { target: { type: 'query', id: query.id, title: query.title } },
    ]);
  });

  it("gives a removed query's title to its author", async () => {
    await removeTarget(getQueryTarget(reply));

    expect(await listAdviceNotifications(asker)).toMatchObject([
      { target: null, subject: { title: query.title } },
    ]);
  });

  it("gives other users a removed query's category and date, without its title", async () => {
    await removeTarget(getQueryTarget(reply));

    expect(await listAdviceNotifications(adviser)).toMatchObject([
      { target: null, subject: { title: null, categoryName: 'Renal', postedAt: query.createdAt } },
    ]);
  });

  it("does not give an erased query's title to its author", async () => {
    await eraseTarget(getQueryTarget(reply));

    expect(await listAdviceNotifications(asker)).toMatchObject([
      { subject: { title: null, categoryName: 'Renal' } },
    ]);
  });

  it('has outcome restored when a dismissal makes the entry available again', async () => {
    await hideTarget(getReplyTarget(reply));

    await decideReports(getReplyTarget(reply), { decision: 'dismiss' });

    expect(await listAdviceNotifications(asker)).toMatchObject([
      { outcome: 'restored' },
      { outcome: 'hidden' },
    ]);
  });

  it('mentions the notice when withdrawn advice is restored', async () => {
    await requestEntryUpdate(query.id, { hidden: true });
    await createNotice({ entryId: query.id, kind: 'withdrawn' });

    await requestEntryUpdate(query.id, { hidden: false });

    const [{ text }] = await listAdviceNotifications(asker);
    expect(text).toBe('Advice you accepted is back in the Data Bank, with a notice');
  });

  it('is not repeated when a hidden entry is hidden again', async () => {
    await createRows(2, () => requestEntryUpdate(query.id, { hidden: true }));

    expect(await listAdviceNotifications(asker)).toHaveLength(1);
  });

  it('reports the erasure of its notice', async () => {
    await requestNoticeErasure(await createAdviserNotice());

    expect(await listAdviceNotifications(asker)).toMatchObject([
      { text: 'A notice on this advice was erased by a moderator' },
    ]);
  });
});

describe('editing an endorsed reply', () => {
  let adviser;
  let endorser;
  let reply;

  beforeEach(async () => {
    [adviser, endorser] = await createRows(2, createVerifiedUser);
    ({ reply } = await createAnsweredQuery(await createVerifiedUser(), { adviser }));
    await endorseReply(endorser, reply);
  });

  async function editReply(body) {
    await requestAs(adviser).patch(`/replies/${reply.id}`).send({ body }).expect(200);
    const [editedReply] = await listAllItems(endorser, `/queries/${reply.queryId}/replies`);
    return editedReply;
  }

  it('notifies its endorsers', async () => {
    await editReply('Do not repeat them.');

    expect(await listAdviceNotifications(endorser)).toMatchObject([
      { outcome: 'edited', replyId: reply.id, target: { type: 'query', id: reply.queryId } },
    ]);
  });

  it('keeps its endorsements when body is unchanged', async () => {
    expect(await editReply(reply.body)).toMatchObject({ endorsementCount: 1 });
  });
});
