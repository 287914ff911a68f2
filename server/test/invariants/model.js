import { requestBookmark } from '../support/bookmarks.js';
import { createRows } from '../support/lists.js';
import { createQuery } from '../support/queries.js';
import { requestAs } from '../support/server.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

const MEMBER_COUNT = 6;

/** The expected state of a query or a reply. */
export function buildPost(targetType, { id, body }, author) {
  return { targetType, targetId: id, author, body, version: 1, state: 'posted', reporters: [] };
}

/** Creates one query, and returns the state that the server is expected to hold for it. */
export async function createModel() {
  const moderator = await createModerator();
  const members = await createRows(MEMBER_COUNT, createVerifiedUser);
  const [author] = members;
  const query = buildPost('query', await createQuery({ author }), author);
  await requestBookmark(moderator, query).expect(201);
  await requestAs(moderator).put(`/queries/${query.targetId}/subscription`).expect(204);
  return { moderator, members, query, replies: [], acceptedReply: null, isEntryHidden: false };
}

export function isVisible(model, post) {
  return [model.query, post].every(
    ({ state, reporters }) => state === 'posted' && reporters.length < 3,
  );
}

export function isEntryAvailable(model) {
  const { acceptedReply, isEntryHidden } = model;
  return acceptedReply !== null && !isEntryHidden && isVisible(model, acceptedReply);
}

export function listPosts(model) {
  return [model.query, ...model.replies];
}
