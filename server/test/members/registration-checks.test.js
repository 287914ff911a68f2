import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { suspendUser } from '../support/members.js';
import { createQuery } from '../support/queries.js';
import { listTargetAuditEvents } from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createModerator, createUser, createVerifiedUser } from '../support/users.js';

const NEW_NAME = 'Tamsin Whitlock';

setUpTestServer();

let moderator;

beforeAll(async () => {
  moderator = await createModerator();
});

beforeEach(() =>
  testServer.pool.query('UPDATE users SET verified_name = name, registration_checked_at = now()'),
);

async function createRenamedUser(overrides) {
  const user = await createVerifiedUser(overrides);
  await requestAs(user).patch('/me').send({ name: NEW_NAME }).expect(200);
  return { ...user, name: NEW_NAME };
}

async function createCheckedUser(checkAgeDays) {
  const user = await createVerifiedUser();
  await testServer.pool.query(
    'UPDATE users SET registration_checked_at = now() - make_interval(days => $1) WHERE id = $2',
    [checkAgeDays, user.id],
  );
  return user;
}

function listChecks(viewer = moderator) {
  return listAllItems(viewer, '/moderation/registration-checks');
}

function requestConfirmation({ id, name }, viewer = moderator) {
  return requestAs(viewer).post(`/moderation/users/${id}/confirm-registration`).send({ name });
}

describe('GET /moderation/registration-checks', () => {
  it('lists name changes, then checks over a year old, across pages', async () => {
    const overdueUsers = await createRows(20, () => createCheckedUser(367));
    const renamedUser = await createRenamedUser();
    await createCheckedUser(364);

    expect(getIds(await listChecks())).toEqual(getIds([renamedUser, ...overdueUsers]));
  });

  it('gives a name change its verified name and register link', async () => {
    const { verifiedName, registrationNumber } = await createRenamedUser();

    expect(await listChecks()).toMatchObject([
      { name: NEW_NAME, verifiedName, registerUrl: expect.stringContaining(registrationNumber) },
    ]);
  });

  it('omits a suspended user', async () => {
    await suspendUser(await createCheckedUser(367));

    expect(await listChecks()).toEqual([]);
  });

  it("has canConfirm false for the caller's own check while there is another moderator", async () => {
    const user = await createRenamedUser({ role: 'moderator' });

    expect(await listChecks(user)).toMatchObject([{ id: user.id, canConfirm: false }]);
  });

  it('is counted by GET /moderation/summary', async () => {
    await createCheckedUser(367);
    await createRenamedUser();

    const summary = await getResource(moderator, '/moderation/summary');

    expect(summary).toMatchObject({ registrationCheckCount: 2, nameChangeCount: 1 });
  });
});

describe('POST /moderation/users/:id/confirm-registration', () => {
  it("restores a renamed member's badge", async () => {
    const user = await createRenamedUser();
    const query = await createQuery({ author: user });

    await requestConfirmation(user).expect(200);

    const { author } = await getResource(moderator, `/queries/${query.id}`);
    expect(author).toMatchObject({ name: NEW_NAME, isVerified: true });
  });

  it('removes an annual check from the queue', async () => {
    await requestConfirmation(await createCheckedUser(367)).expect(200);

    expect(await listChecks()).toEqual([]);
  });

  it('writes one audit event, even when it is repeated', async () => {
    const user = await createRenamedUser();

    await createRows(2, () => requestConfirmation(user).expect(200));

    expect(await listTargetAuditEvents({ targetId: user.id })).toMatchObject([
      { action: 'registration_confirmed', moderatorId: moderator.id },
    ]);
  });

  it('returns version_conflict when the name changed again', async () => {
    const user = await createRenamedUser();
    await requestAs(user).patch('/me').send({ name: 'Prof T. Whitlock' });

    expectError(await requestConfirmation(user), 409, 'version_conflict');
  });

  it.each(['pending', 'rejected', 'suspended'])('returns 409 for a %s user', async (status) => {
    const user = await createUser({ status });

    expectError(await requestConfirmation(user), 409, 'user_status_conflict');
  });

  it("returns 403 for a moderator's own registration while there is another moderator", async () => {
    const user = await createRenamedUser({ role: 'moderator' });

    expectError(await requestConfirmation(user, user), 403, 'forbidden');
  });
});
