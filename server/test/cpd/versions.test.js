import { beforeEach, describe, expect, it } from 'vitest';
import { createCpdRecord } from '../support/cpd.js';
import { expectError } from '../support/errors.js';
import { getResource } from '../support/lists.js';
import { createReportTarget, eraseTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

setUpTestServer();

let user;
let record;
let path;

beforeEach(async () => {
  user = await createVerifiedUser();
  record = await createCpdRecord(user);
  path = `/cpd-records/${record.id}`;
});

describe('GET /cpd-records/{id}', () => {
  it('returns the record to its owner', async () => {
    expect(await getResource(user, path)).toEqual({ ...record, version: 1 });
  });

  it('returns 404 to a moderator', async () => {
    expectError(await requestAs(await createModerator()).get(path), 404, 'not_found');
  });
});

describe('PATCH /cpd-records/{id} with expectedVersion', () => {
  function requestEdit(changes, recordId = record.id) {
    return requestAs(user)
      .patch(`/cpd-records/${recordId}`)
      .send({ ...changes, expectedVersion: 1 });
  }

  it('returns 409 after another edit, and keeps that edit', async () => {
    await requestEdit({ durationMinutes: 90 }).expect(200);

    expectError(await requestEdit({ durationMinutes: 5 }), 409, 'version_conflict');
    expect(await getResource(user, path)).toEqual({ ...record, durationMinutes: 90, version: 2 });
  });

  it('returns the same version for a retry', async () => {
    const changes = { durationMinutes: 90, benefit: '' };
    await requestEdit(changes).expect(200);

    const response = await requestEdit(changes).expect(200);

    expect(response.body.version).toBe(2);
  });

  it('succeeds after the erasure of a copied title', async () => {
    const target = await createReportTarget('hub');
    const { targetType, targetId, content } = target;
    const { id } = await createCpdRecord(user, { targetType, targetId, title: content.title });
    await eraseTarget(target);

    const response = await requestEdit({ durationMinutes: 90 }, id).expect(200);

    expect(response.body).toMatchObject({ title: '', durationMinutes: 90, version: 2 });
  });
});
