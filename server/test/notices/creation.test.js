import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { countParallelStatuses } from '../support/concurrency.js';
import { requestEntryUpdate } from '../support/databank.js';
import { expectError, expectFieldError } from '../support/errors.js';
import { getResource } from '../support/lists.js';
import {
  createNotice,
  listAdviceNotifications,
  requestNotice,
  requestNoticeErasure,
} from '../support/notices.js';
import { createQuery, createResolvedQuery } from '../support/queries.js';
import {
  eraseTarget,
  listTargetAuditEvents,
  removeTarget,
  reportTarget,
} from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

let asker;
let adviser;
let reply;
let entryId;

beforeEach(async () => {
  ({ author: asker, adviser, reply } = await createResolvedQuery());
  entryId = reply.queryId;
});

function requestAdviserNotice(overrides) {
  return requestNotice({ entryId, author: adviser, ...overrides });
}

function getEntry() {
  return getResource(asker, `/databank/${entryId}`);
}

describe('POST /databank/:id/notices', () => {
  it.each(['correction', 'superseded', 'withdrawn'])(
    "adds the adviser's notice of kind %s and leaves adviceBody unedited",
    async (kind) => {
      await requestAdviserNotice({ kind }).expect(201);

      expect(await getEntry()).toMatchObject({
        adviceBody: reply.body,
        notices: [{ kind, authorRole: 'adviser', author: { name: adviser.name } }],
      });
    },
  );

  it("records a moderator's notice in the audit log", async () => {
    const notice = await createNotice({ entryId });

    expect(notice.authorRole).toBe('moderator');
    expect(await listTargetAuditEvents({ targetId: entryId })).toMatchObject([
      { action: 'notice_added', moderatorId: notice.authorId },
    ]);
  });

  it('returns 403 to the asker and stores nothing', async () => {
    expectError(await requestNotice({ entryId, author: asker }), 403, 'forbidden');

    expect(await getEntry()).toMatchObject({ notices: [] });
  });

  it.each([9, 1001])('returns 400 for a body of %i characters', async (length) => {
    expectFieldError(await requestAdviserNotice({ body: 'a'.repeat(length) }), 'body');
  });

  it('returns 422 for a body with an NHS number', async () => {
    const response = await requestAdviserNotice({ body: 'This was about 485 777 3456.' });

    expectError(response, 422, 'patient_identifier');
  });

  it('returns 404 for an open query', async () => {
    const query = await createQuery();

    expectError(await requestAdviserNotice({ entryId: query.id }), 404, 'not_found');
  });

  it('returns 404 to a moderator once the advice is removed', async () => {
    await removeTarget({ targetType: 'reply', targetId: reply.id });

    expectError(
      await requestNotice({ entryId, author: await createModerator() }),
      404,
      'not_found',
    );
  });

  it('accepts a notice on a hidden entry only from a moderator', async () => {
    await requestEntryUpdate(entryId, { hidden: true });

    expectError(await requestAdviserNotice(), 404, 'not_found');
    expect(await createNotice({ entryId })).toMatchObject({ entryId });
  });

  it('stores and notifies once for concurrent requests with one id', async () => {
    const id = randomUUID();

    const statusCounts = await countParallelStatuses(2, () => requestAdviserNotice({ id }));

    expect(statusCounts).toEqual({ 200: 1, 201: 1 });
    expect(await listAdviceNotifications(asker)).toHaveLength(1);
  });

  it('returns id_conflict when an id is repeated with another kind', async () => {
    const { id } = await createNotice({ entryId, author: adviser });

    expectError(await requestAdviserNotice({ id, kind: 'withdrawn' }), 409, 'id_conflict');
  });
});

describe('DELETE /notices/:id', () => {
  it('erases the text from every table', async () => {
    const notice = await createNotice({ entryId, body: 'This quotes the lighthouse keeper.' });

    await requestNoticeErasure(notice);

    expect(await getEntry()).toMatchObject({ notices: [] });
    expect(await listTablesContaining('lighthouse')).toEqual([]);
  });

  it('records one audit event when repeated', async () => {
    const notice = await createNotice({ entryId, author: adviser });
    await requestNoticeErasure(notice);

    const retry = await requestNoticeErasure(notice);

    expect(retry.status).toBe(204);
    expect(await listTargetAuditEvents({ targetId: entryId })).toMatchObject([
      { action: 'notice_erased' },
    ]);
  });

  it('is not undone by a retry of the request that added the notice', async () => {
    const notice = await createNotice({ entryId, author: adviser });
    await requestNoticeErasure(notice);

    expectError(await requestAdviserNotice({ id: notice.id }), 409, 'id_conflict');
  });
});

it.each(['query', 'reply'])("erasing an entry's %s erases its notices", async (targetType) => {
  const target = { targetType, targetId: targetType === 'query' ? entryId : reply.id };
  await createNotice({ entryId, body: 'This quotes the harbour master.' });
  await reportTarget(target);

  await eraseTarget(target);

  expect(await listTablesContaining('harbour')).toEqual([]);
});
