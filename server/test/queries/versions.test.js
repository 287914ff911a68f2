import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createRows, getResource, listAllItems } from '../support/lists.js';
import { createAnsweredQuery, requestAcceptance, requestReply } from '../support/queries.js';
import { createReportTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

const FIRST_EDIT = 'The eGFR is 28, and it has been stable for a year.';
const SECOND_EDIT = 'The eGFR is 22, and it has fallen over this year.';

describe.each(['query', 'reply', 'hub'])('expectedVersion in an edit of a %s', (targetType) => {
  let target;

  beforeEach(async () => {
    target = await createReportTarget(targetType);
  });

  function requestEdit(text, expectedVersion) {
    return requestAs(target.author)
      .patch(target.path)
      .send({ [target.textField]: text, expectedVersion });
  }

  it('increments version from 1 when it matches', async () => {
    const response = await requestEdit(FIRST_EDIT, 1);

    expect([target.content.version, response.body.version]).toEqual([1, 2]);
  });

  it('returns version_conflict and changes nothing when it is stale', async () => {
    await requestEdit(FIRST_EDIT, 1);

    expectError(await requestEdit(SECOND_EDIT, 1), 409, 'version_conflict');

    const unchangedEdit = await requestEdit(FIRST_EDIT);
    expect(unchangedEdit.body.version).toBe(2);
  });

  it('returns the stored edit to a retry', async () => {
    const response = await requestEdit(FIRST_EDIT, 1);

    const retry = await requestEdit(FIRST_EDIT, 1).expect(200);

    expect(retry.body).toEqual(response.body);
  });
});

describe('in a thread', () => {
  let author;
  let adviser;
  let query;
  let reply;

  beforeAll(async () => {
    [author, adviser] = await createRows(2, createVerifiedUser);
  });

  beforeEach(async () => {
    ({ query, reply } = await createAnsweredQuery(author, { adviser }));
  });

  function editQuery() {
    return requestAs(author).patch(`/queries/${query.id}`).send({ body: FIRST_EDIT }).expect(200);
  }

  function requestReplyEdit() {
    return requestAs(adviser)
      .patch(`/replies/${reply.id}`)
      .send({ body: FIRST_EDIT, expectedVersion: 1 });
  }

  function requestEndorsement(replyVersion) {
    return requestAs(author).put(`/replies/${reply.id}/endorsement`).send({ replyVersion });
  }

  it('stores no reply whose queryVersion is stale', async () => {
    await editQuery();

    const response = await requestReply({ query, author: adviser, queryVersion: 1 });

    expectError(response, 409, 'version_conflict');
    expect(await getResource(author, `/queries/${query.id}`)).toMatchObject({ replyCount: 1 });
  });

  it('returns 200 to the retry of a reply that was stored before the query was edited', async () => {
    const fields = { query, author: adviser, id: randomUUID(), queryVersion: 1 };
    await requestReply(fields).expect(201);
    await editQuery();

    const retry = await requestReply(fields);

    expect(retry.status).toBe(200);
  });

  it('returns 200 to the retry of an edit that was stored before the reply was accepted', async () => {
    const { body: editedReply } = await requestReplyEdit();
    await requestAcceptance({ author, reply: editedReply }).expect(200);

    const retry = await requestReplyEdit();

    expect(retry.status).toBe(200);
  });

  it('returns version_conflict to an endorsement whose replyVersion is stale', async () => {
    await requestReplyEdit();

    expectError(await requestEndorsement(1), 409, 'version_conflict');
  });

  it('returns version_conflict to an accept whose replyVersion is stale', async () => {
    await requestReplyEdit();

    expectError(await requestAcceptance({ author, reply }), 409, 'version_conflict');
  });

  it('deletes the endorsements of an edited reply', async () => {
    await requestEndorsement(1).expect(204);

    await requestReplyEdit();

    expect(await listAllItems(author, `/queries/${query.id}/replies`)).toMatchObject([
      { endorsementCount: 0 },
    ]);
  });

  it('keeps no endorsement of version 1 that is concurrent with an edit', async () => {
    await Promise.all([requestEndorsement(1), requestReplyEdit()]);

    expect(await listAllItems(author, `/queries/${query.id}/replies`)).toMatchObject([
      { version: 2, endorsementCount: 0 },
    ]);
  });
});
