import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getIds, getResource, listAllItems } from '../support/lists.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModel, isEntryAvailable, isVisible, listPosts } from './model.js';
import { runStep, STEPS } from './steps.js';

setUpTestServer();

const stepSequences = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    postIndex: fc.nat(59),
    memberIndexes: fc.uniqueArray(fc.nat(5), { minLength: 1, maxLength: 4 }),
    decision: fc.constantFrom('dismiss', 'remove'),
    eraseText: fc.boolean(),
  }),
  { maxLength: 24, size: 'max' },
);

// One test for each sequence, so that testTimeout does not limit their total duration.
const sequences = fc.sample(stepSequences, { seed: 1, numRuns: 25, unbiased: true });

function getAuthorId({ author }) {
  return author.isDeleted ? null : author.id;
}

function expectHigherRevisionOnChange(model, thread) {
  if (model.previousThread && !isDeepStrictEqual(thread, model.previousThread)) {
    expect(thread.query.revision).toBeGreaterThan(model.previousThread.query.revision);
  }
  model.previousThread = thread;
}

async function expectQueryAndReplies(model) {
  const { moderator, query, acceptedReply } = model;
  const path = `/queries/${query.targetId}`;
  if (!isVisible(model, query)) {
    await requestAs(moderator).get(path).expect(404);
    await requestAs(moderator).get(`${path}/replies`).expect(404);
    return;
  }

  const visibleReplies = model.replies.filter((reply) => isVisible(model, reply));
  const thread = {
    query: await getResource(moderator, path),
    replies: await listAllItems(moderator, `${path}/replies`),
  };
  expectHigherRevisionOnChange(model, thread);
  expect(thread.query).toMatchObject({
    authorId: getAuthorId(query),
    state: acceptedReply ? 'resolved' : 'open',
    acceptedReplyId: acceptedReply?.targetId ?? null,
    replyCount: visibleReplies.length,
    isEntryAvailable: isEntryAvailable(model),
  });
  expect(thread.replies).toMatchObject(
    visibleReplies.map((reply) => ({
      id: reply.targetId,
      authorId: getAuthorId(reply),
      body: reply.body,
      version: reply.version,
      accepted: reply === acceptedReply,
    })),
  );
}

async function expectEntry(model) {
  const { moderator, query, acceptedReply } = model;
  const response = await requestAs(moderator).get(`/databank/${query.targetId}`);
  const { items } = await getResource(moderator, '/databank');

  expect(getIds(items).includes(query.targetId)).toBe(isEntryAvailable(model));
  expect(response.body).toMatchObject(
    isEntryAvailable(model)
      ? { adviceBody: acceptedReply.body, adviceAuthorId: getAuthorId(acceptedReply) }
      : { code: 'not_found' },
  );
}

async function expectBookmarkAndNotifications(model) {
  const [bookmark] = await listAllItems(model.moderator, '/bookmarks');
  const notifications = await listAllItems(model.moderator, '/notifications');
  const replyNotifications = notifications.filter(({ kind }) => kind === 'reply').toReversed();

  expect(bookmark.target !== null).toBe(isVisible(model, model.query));
  expect(replyNotifications.map(({ replyId, target }) => [replyId, target !== null])).toEqual(
    model.replies.map((reply) => [reply.targetId, isVisible(model, reply)]),
  );
}

async function expectReportQueue(model) {
  const items = await listAllItems(model.moderator, '/moderation/reports');
  for (const { targetId, reporters } of listPosts(model)) {
    const queueItem = items.find((item) => item.targetId === targetId);
    expect(queueItem?.reportCount ?? 0).toBe(reporters.length);
  }
}

describe('random sequences of reply, edit, delete, accept, report, moderate and delete-account', () => {
  it.each(sequences.map((steps) => [steps.map(({ name }) => name).join(), steps]))(
    'keep every invariant after each of %s',
    async (_stepNames, steps) => {
      const model = await createModel();

      for (const step of steps) {
        await runStep(model, step);
        await Promise.all([
          expectQueryAndReplies(model),
          expectEntry(model),
          expectBookmarkAndNotifications(model),
          expectReportQueue(model),
        ]);
      }
    },
  );
});
