import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createQuery, createReply, requestAcceptance } from '../support/queries.js';
import { decideReports, hideTarget, reportTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

setUpTestServer();

const EDITED_TEXT = 'Which tests would you repeat after a month?';

let author;
let query;

beforeEach(async () => {
  author = await createVerifiedUser();
  query = await createQuery({ author, conditionCodes: ['I10'] });
});

function patchQuery(fields, user = author) {
  return requestAs(user).patch(`/queries/${query.id}`).send(fields);
}

function deleteQuery(user = author) {
  return requestAs(user).delete(`/queries/${query.id}`);
}

describe('PATCH /queries/:id', () => {
  it('changes only the submitted fields', async () => {
    const response = await patchQuery({ title: EDITED_TEXT });

    const { body, careSetting, conditionTags } = query;
    expect(response.body).toMatchObject({ title: EDITED_TEXT, body, careSetting, conditionTags });
  });

  it('clears the condition tags with an empty list', async () => {
    const response = await patchQuery({ conditionCodes: [] });

    expect(response.body.conditionTags).toEqual([]);
  });

  it.each(['title', 'body'])('dates an edit of the %s after the existing replies', async (name) => {
    const reply = await createReply({ query });

    const response = await patchQuery({ [name]: EDITED_TEXT });

    expect(Date.parse(response.body.editedAt)).toBeGreaterThan(Date.parse(reply.createdAt));
  });

  it('does not mark the query edited when its text is unchanged', async () => {
    const response = await patchQuery({ title: query.title, careSetting: 'both' });

    expect(response.body).toMatchObject({ careSetting: 'both', editedAt: null });
  });

  it('returns 403 to a moderator who is not the author', async () => {
    const response = await patchQuery({ title: EDITED_TEXT }, await createModerator());

    expectError(response, 403, 'forbidden');
  });

  it('treats a resolved query as read-only', async () => {
    await requestAcceptance({ author, reply: await createReply({ query }) });

    expectError(await patchQuery({ title: EDITED_TEXT }), 409, 'query_not_open');
  });
});

describe('DELETE /queries/:id', () => {
  it('deletes a query that has no reply', async () => {
    await deleteQuery().expect(204);

    expectError(await requestAs(author).get(`/queries/${query.id}`), 404, 'not_found');
  });

  it('returns 403 to a moderator who is not the author', async () => {
    expectError(await deleteQuery(await createModerator()), 403, 'forbidden');
  });

  it('returns 409 while the query has a reply', async () => {
    await createReply({ query });

    expectError(await deleteQuery(), 409, 'query_not_deletable');
  });

  it('returns 409 while the query has a hidden reply', async () => {
    const reply = await createReply({ query });
    await hideTarget({ targetType: 'reply', targetId: reply.id });

    expectError(await deleteQuery(), 409, 'query_not_deletable');
  });

  it('returns 409 while the query has an open report', async () => {
    await reportTarget({ targetType: 'query', targetId: query.id });

    expectError(await deleteQuery(), 409, 'query_not_deletable');
  });

  it('deletes a query whose report was dismissed', async () => {
    const target = { targetType: 'query', targetId: query.id };
    await reportTarget(target);
    await decideReports(target, { decision: 'dismiss' });

    const response = await deleteQuery();

    expect(response.status).toBe(204);
  });
});
