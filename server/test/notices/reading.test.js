import { beforeEach, describe, expect, it } from 'vitest';
import { requestBookmark } from '../support/bookmarks.js';
import { requestEntryUpdate } from '../support/databank.js';
import { getResource, listAllItems } from '../support/lists.js';
import { createNotice, requestNoticeErasure } from '../support/notices.js';
import {
  createAnsweredQuery,
  createReply,
  createResolvedQuery,
  endorseReply,
  requestAcceptance,
} from '../support/queries.js';
import { removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator, createVerifiedUser, deleteAccount } from '../support/users.js';

setUpTestServer();

describe('accepted advice', () => {
  let asker;
  let adviser;
  let reply;
  let entryId;

  beforeEach(async () => {
    ({ author: asker, adviser, reply } = await createResolvedQuery());
    entryId = reply.queryId;
  });

  const getEntry = () => getResource(asker, `/databank/${entryId}`);
  const getQuery = () => getResource(asker, `/queries/${entryId}`);
  const getThreadReply = async () => (await listAllItems(asker, `/queries/${entryId}/replies`))[0];
  const getOwnReply = async () => (await listAllItems(adviser, '/me/replies'))[0];

  async function getBookmarkedEntry() {
    await requestBookmark(asker, { targetType: 'databank', targetId: entryId });
    const [bookmark] = await listAllItems(asker, '/bookmarks');
    return bookmark.target;
  }

  describe.each([
    ['the entry', getEntry],
    ['the thread', getThreadReply],
    ["the adviser's replies", getOwnReply],
    ['a bookmark', getBookmarkedEntry],
  ])('in %s', (_description, getAdvice) => {
    it('has its notices, newest first', async () => {
      const firstNotice = await createNotice({ entryId, author: adviser });
      const secondNotice = await createNotice({ entryId, kind: 'superseded' });

      expect((await getAdvice()).notices).toEqual([secondNotice, firstNotice]);
    });

    it('counts no endorsement once it has a notice', async () => {
      await endorseReply(asker, reply);

      await createNotice({ entryId, author: adviser });

      expect(await getAdvice()).toMatchObject({ endorsementCount: 0, endorsements: [] });
    });
  });

  it('has isEntryHidden in its thread after a moderator hides the entry', async () => {
    await requestEntryUpdate(entryId, { hidden: true });

    expect(await getThreadReply()).toMatchObject({ isEntryHidden: true });
  });

  it.each([
    ['current', () => undefined],
    ['correction', () => createNotice({ entryId })],
    ['hidden', () => requestEntryUpdate(entryId, { hidden: true })],
    ['removed', () => removeTarget({ targetType: 'reply', targetId: reply.id })],
  ])('gives its query adviceStatus %s, in lists too', async (adviceStatus, changeAdvice) => {
    await changeAdvice();

    expect(await getQuery()).toMatchObject({ adviceStatus });
    expect(await listAllItems(asker, '/queries', { authorId: asker.id })).toMatchObject([
      { adviceStatus },
    ]);
  });

  it('keeps adviceStatus withdrawn after a later correction', async () => {
    await createNotice({ entryId, author: adviser, kind: 'withdrawn' });

    await createNotice({ entryId, author: adviser, kind: 'correction' });

    expect(await getQuery()).toMatchObject({ adviceStatus: 'withdrawn' });
  });

  it.each([
    ['another is added', ({ author }) => createNotice({ entryId, author })],
    ['it is erased', ({ notice }) => requestNoticeErasure(notice)],
    ['its author is renamed', ({ author }) => requestAs(author).patch('/me').send({ name: 'Jo' })],
    ['its author is deleted', ({ author }) => deleteAccount(author)],
  ])('with a notice gets a higher revision when %s', async (_description, applyChange) => {
    await createModerator();
    const author = await createModerator();
    const notice = await createNotice({ entryId, author });
    const { revision } = await getEntry();

    await applyChange({ author, notice });

    expect((await getEntry()).revision).toBeGreaterThan(revision);
  });

  it("keeps a former member's notice, without an author", async () => {
    await createNotice({ entryId, author: adviser });

    await deleteAccount(adviser);

    expect(await getEntry()).toMatchObject({ notices: [{ author: null, authorRole: 'adviser' }] });
  });

  it("has its notice in the author's export", async () => {
    const { id, body } = await createNotice({ entryId, author: adviser });

    expect(await getResource(adviser, '/me/export')).toMatchObject({ notices: [{ id, body }] });
  });
});

describe('an entry', () => {
  let author;
  let query;
  let reply;

  beforeEach(async () => {
    author = await createVerifiedUser();
    ({ query, reply } = await createAnsweredQuery(author));
  });

  async function createEntry() {
    await requestAcceptance({ author, reply }).expect(200);
    return getResource(author, `/databank/${query.id}`);
  }

  it('counts the other replies of its thread', async () => {
    await createReply({ query });

    expect(await createEntry()).toMatchObject({ otherReplyCount: 1 });
  });

  it('has predatesQueryEdit false when its query was never edited', async () => {
    expect(await createEntry()).toMatchObject({ predatesQueryEdit: false });
  });

  it('has predatesQueryEdit true when its query was edited after the advice', async () => {
    await requestAs(author).patch(`/queries/${query.id}`).send({ title: 'Dosing at eGFR 28' });

    expect(await createEntry()).toMatchObject({ predatesQueryEdit: true });
  });
});
