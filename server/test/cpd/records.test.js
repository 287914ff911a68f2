import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { assertActivityDate } from '../../src/modules/cpd/calendar-dates.js';
import { countParallelStatuses } from '../support/concurrency.js';
import { createCpdRecord, createNurse, requestCpdRecord } from '../support/cpd.js';
import { expectError, expectFieldError } from '../support/errors.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createModerator, createVerifiedUser, deleteAccount } from '../support/users.js';

setUpTestServer();

let user;

beforeEach(async () => {
  user = await createNurse();
});

describe('POST /cpd-records', () => {
  it('stores a record without a post', async () => {
    const fields = {
      activityDate: '2024-02-29',
      durationMinutes: 1440,
      benefit: 'Earlier referrals.',
      codeTheme: 'preserve_safety',
    };

    await createCpdRecord(user, fields);

    expect(await listAllItems(user, '/cpd-records')).toMatchObject([{ ...fields, targetId: null }]);
  });

  it.each([
    ['durationMinutes', { durationMinutes: 0 }],
    ['durationMinutes', { durationMinutes: 1441 }],
    ['activityDate', { activityDate: '2025-02-29' }],
    ['activityDate', { activityDate: '2999-01-01' }],
    ['learning', { learning: '  ' }],
    ['targetId', { targetType: 'query' }],
  ])('returns 400 on %s for %j', async (name, fields) => {
    expectFieldError(await requestCpdRecord(user, fields), name);
  });

  it('returns 400 for a codeTheme when the regulator is not nmc', async () => {
    const doctor = await createVerifiedUser();

    expectFieldError(await requestCpdRecord(doctor, { codeTheme: 'preserve_safety' }), 'codeTheme');
  });

  it.each(['title', 'learning', 'benefit'])('blocks an NHS number in %s', async (name) => {
    const response = await requestCpdRecord(user, { [name]: 'Result for 485 777 3456' });

    expectError(response, 422, 'patient_identifier');
  });

  it('creates one record for concurrent requests with the same id', async () => {
    const id = randomUUID();

    const statusCounts = await countParallelStatuses(2, () => requestCpdRecord(user, { id }));

    expect(statusCounts).toEqual({ 200: 1, 201: 1 });
  });

  it("returns 409 for the id of another user's record", async () => {
    const { id } = await createCpdRecord(user);

    expectError(await requestCpdRecord(await createNurse(), { id }), 409, 'id_conflict');
  });
});

describe('assertActivityDate', () => {
  it('accepts a date from its first moment in UTC+14', () => {
    expect(() => assertActivityDate('2027-01-09', Date.parse('2027-01-08T10:00Z'))).not.toThrow();
  });

  it('rejects a date that has begun in no time zone', () => {
    expect(() => assertActivityDate('2027-01-09', Date.parse('2027-01-08T09:59Z'))).toThrow(
      'future',
    );
  });
});

describe('GET /cpd-records', () => {
  it('includes from and to, and totals only that range', async () => {
    await createCpdRecord(user, { activityDate: '2025-03-31' });
    const first = await createCpdRecord(user, { activityDate: '2025-04-01', durationMinutes: 45 });
    const last = await createCpdRecord(user, {
      activityDate: '2025-04-30',
      isParticipatory: false,
    });
    await createCpdRecord(user, { activityDate: '2025-05-01' });

    const page = await getResource(user, '/cpd-records', { from: '2025-04-01', to: '2025-04-30' });

    expect(page).toMatchObject({
      items: [last, first],
      recordCount: 2,
      totalMinutes: 75,
      participatoryMinutes: 45,
    });
  });

  it('returns each record of one date once across pages', async () => {
    const records = await createRows(21, () => createCpdRecord(user));

    expect(getIds(await listAllItems(user, '/cpd-records')).sort()).toEqual(getIds(records).sort());
  });

  it('returns 400 when to is before from', async () => {
    const response = await requestAs(user).get('/cpd-records?from=2025-04-02&to=2025-04-01');

    expectFieldError(response, 'to');
  });
});

describe('an existing record', () => {
  let record;
  let path;

  beforeEach(async () => {
    record = await createCpdRecord(user, { codeTheme: 'preserve_safety' });
    path = `/cpd-records/${record.id}`;
  });

  it('changes only the fields of a PATCH', async () => {
    const changes = { durationMinutes: 90, codeTheme: null };

    const response = await requestAs(user).patch(path).send(changes);

    expect(response.body).toEqual({ ...record, ...changes, version: 2 });
  });

  it('applies the identifier guard to a PATCH', async () => {
    const response = await requestAs(user)
      .patch(path)
      .send({ benefit: 'Mrs Hargreaves attended.' });

    expectError(response, 422, 'possible_patient_identifier');
  });

  it('is omitted from items and totalMinutes after a DELETE', async () => {
    await requestAs(user).delete(path).expect(204);

    expect(await getResource(user, '/cpd-records')).toMatchObject({ items: [], totalMinutes: 0 });
  });

  it('is not listed for a moderator', async () => {
    expect(await listAllItems(await createModerator(), '/cpd-records')).toEqual([]);
  });

  it.each([
    ['patch', { durationMinutes: 5 }],
    ['delete', undefined],
  ])("returns 404 for a moderator's %s", async (method, body) => {
    const agent = requestAs(await createModerator());

    expectError(await agent[method](path).send(body), 404, 'not_found');
  });

  it('is in the account export', async () => {
    expect((await getResource(user, '/me/export')).cpdRecords).toEqual([record]);
  });

  it('is deleted with the account', async () => {
    await deleteAccount(user);

    expect(await listTablesContaining(record.id)).toEqual([]);
  });
});
