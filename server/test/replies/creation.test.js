import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError, expectFieldError } from '../support/errors.js';
import { getIds, getResource, listAllItems } from '../support/lists.js';
import { createQuery, createReply, requestAcceptance, requestReply } from '../support/queries.js';
import { setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let author;
let adviser;
let query;

beforeEach(async () => {
  author = await createVerifiedUser();
  adviser = await createVerifiedUser({ profession: 'pharmacist' });
  query = await createQuery({ author });
});

function postReply(overrides, user = adviser) {
  return requestReply({ query, author: user, ...overrides });
}

describe('POST /queries/:id/replies', () => {
  it("creates version 1 with the author's profession and verified badge", async () => {
    const response = await postReply();

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      version: 1,
      accepted: false,
      editedAt: null,
      authorProfession: 'pharmacist',
      author: { id: adviser.id, isVerified: true },
    });
  });

  it('increments replyCount', async () => {
    await postReply();

    expect(await getResource(author, `/queries/${query.id}`)).toMatchObject({ replyCount: 1 });
  });

  it('counts each of 12 concurrent replies', async () => {
    await countParallelStatuses(12, () => postReply());

    expect(await getResource(author, `/queries/${query.id}`)).toMatchObject({ replyCount: 12 });
  });

  it("notifies the query's author", async () => {
    const { body: reply } = await postReply();

    expect(await listAllItems(author, '/notifications')).toMatchObject([
      { kind: 'reply', targetId: query.id, replyId: reply.id },
    ]);
  });

  it("does not notify the query's author of their own reply", async () => {
    await postReply({}, author).expect(201);

    expect(await listAllItems(author, '/notifications')).toEqual([]);
  });

  it('returns 409 for a new reply to a resolved query and stores nothing', async () => {
    await requestAcceptance({ author, reply: await createReply({ query }) });

    expectError(await postReply(), 409, 'query_not_open');
    expect(await listAllItems(author, `/queries/${query.id}/replies`)).toHaveLength(1);
  });
});

describe('reply length of 10 to 3,000 code points', () => {
  const LONGEST_BODY = 'µ<\n💊x'.repeat(600);

  it.each([
    [10, 'x'.repeat(10)],
    [3000, LONGEST_BODY],
  ])('accepts %i and stores them unchanged', async (_length, body) => {
    const response = await postReply({ body });

    expect(response.body.body).toBe(body);
  });

  it.each([
    [9, ` ${'x'.repeat(9)} `],
    [3001, `${LONGEST_BODY}x`],
  ])('returns 400 for %i', async (_length, body) => {
    expectFieldError(await postReply({ body }), 'body');
  });
});

describe('a retry of a reply whose response was lost', () => {
  it('leaves one reply and one notification', async () => {
    const id = randomUUID();
    await postReply({ id }).expect(201);

    await postReply({ id }).expect(200);

    expect(getIds(await listAllItems(author, `/queries/${query.id}/replies`))).toEqual([id]);
    expect(await listAllItems(author, '/notifications')).toHaveLength(1);
  });

  it('succeeds after the query is resolved', async () => {
    const { body: reply } = await postReply();
    await requestAcceptance({ author, reply }).expect(200);

    const response = await postReply({ id: reply.id });

    expect(response.status).toBe(200);
  });

  it('returns id_conflict when the draft changed', async () => {
    const { body: reply } = await postReply();

    expectError(await postReply({ id: reply.id, body: 'A changed draft.' }), 409, 'id_conflict');
  });

  it('returns id_conflict for another author', async () => {
    const { body: reply } = await postReply();

    expectError(await postReply({ id: reply.id }, author), 409, 'id_conflict');
  });
});
