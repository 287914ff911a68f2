import { beforeEach, describe, expect, it } from 'vitest';
import { selectRows, sql } from '../../src/db/statements.js';
import { countStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { holdLock, waitForBlockedStatements } from '../support/locks.js';
import { createAnsweredQuery, createReply, requestAcceptance } from '../support/queries.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let author;
let adviser;
let reply;

beforeEach(async () => {
  [author, adviser] = await createRows(2, createVerifiedUser);
  ({ reply } = await createAnsweredQuery(author, { adviser }));
});

function putEndorsement(user, replyId = reply.id) {
  return requestAs(user).put(`/replies/${replyId}/endorsement`);
}

function listReplies(viewer = author) {
  return listAllItems(viewer, `/queries/${reply.queryId}/replies`);
}

describe('PUT /replies/:id/endorsement', () => {
  it('counts a member once after a repeated PUT', async () => {
    await putEndorsement(author).expect(204);
    await putEndorsement(author).expect(204);

    expect(await listReplies()).toMatchObject([{ endorsementCount: 1 }]);
  });

  it('sets isEndorsed only for the endorser', async () => {
    await putEndorsement(author);

    expect(await listReplies(author)).toMatchObject([{ isEndorsed: true }]);
    expect(await listReplies(adviser)).toMatchObject([{ isEndorsed: false }]);
  });

  it('counts by profession, largest count first', async () => {
    for (const profession of ['doctor', 'pharmacist', 'pharmacist']) {
      await putEndorsement(await createVerifiedUser({ profession }));
    }

    const [{ endorsements }] = await listReplies();

    expect(endorsements).toEqual([
      { profession: 'pharmacist', count: 2 },
      { profession: 'doctor', count: 1 },
    ]);
  });

  it("returns 403 for a member's own reply", async () => {
    expectError(await putEndorsement(adviser), 403, 'forbidden');
  });

  it('counts an endorsement made after resolution on the Data Bank entry', async () => {
    await requestAcceptance({ author, reply });

    await putEndorsement(author).expect(204);

    const entry = await getResource(author, `/databank/${reply.queryId}`);
    expect(entry).toMatchObject({ endorsementCount: 1, isEndorsed: true });
  });

  it('does not change the order of replies', async () => {
    const laterReply = await createReply({ query: { id: reply.queryId } });

    await putEndorsement(author, laterReply.id).expect(204);

    expect(getIds(await listReplies())).toEqual([reply.id, laterReply.id]);
  });
});

describe('DELETE /replies/:id/endorsement', () => {
  it("deletes only the caller's endorsement", async () => {
    await putEndorsement(author);
    await putEndorsement(await createVerifiedUser());

    await requestAs(author).delete(`/replies/${reply.id}/endorsement`).expect(204);

    expect(await listReplies()).toMatchObject([{ endorsementCount: 1, isEndorsed: false }]);
  });

  it('locks no endorsement while it waits for an edit, which would deadlock', async () => {
    await putEndorsement(author);
    const revisionLock = await holdLock(
      sql`SELECT FROM post_revisions WHERE post_id = ${reply.queryId} FOR UPDATE`,
    );
    const edit = countStatuses([
      requestAs(adviser).patch(`/replies/${reply.id}`).send({ body: 'Do not repeat them.' }),
    ]);
    await waitForBlockedStatements(1);
    const deletion = countStatuses([requestAs(author).delete(`/replies/${reply.id}/endorsement`)]);
    await waitForBlockedStatements(2);
    const unlockedRows = await selectRows(
      testServer.pool,
      sql`SELECT FROM endorsements WHERE reply_id = ${reply.id} FOR UPDATE SKIP LOCKED`,
    );

    await revisionLock.releaseLock();

    expect(unlockedRows).toHaveLength(1);
    expect([await edit, await deletion]).toEqual([{ 200: 1 }, { 204: 1 }]);
  });
});
