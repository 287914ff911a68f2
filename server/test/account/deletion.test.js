import { describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/statements.js';
import { requestApproval } from '../support/applicants.js';
import {
  requestConfirmationCode,
  requestRegistration,
  requestResetCode,
  requestSignIn,
  WRONG_PASSWORD,
} from '../support/auth.js';
import { requestBookmark } from '../support/bookmarks.js';
import { registerDevice } from '../support/devices.js';
import { expectError } from '../support/errors.js';
import { createHubItem } from '../support/hub.js';
import { runJob } from '../support/jobs.js';
import { getResource } from '../support/lists.js';
import { lockRow } from '../support/locks.js';
import { fakeMailer } from '../support/mail.js';
import { requestSuspension } from '../support/members.js';
import { createQuery, createReply, createResolvedQuery } from '../support/queries.js';
import { reportTarget } from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { addSession, signOut } from '../support/sessions.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createUser, createVerifiedUser, deleteAccount } from '../support/users.js';

setUpTestServer({ mailer: fakeMailer });

async function createUserWithActivity(overrides) {
  const user = await createUser({ emailConfirmed: true, ...overrides });
  await requestApproval({ applicant: user });
  await requestSignIn(user, WRONG_PASSWORD).expect(401);
  await requestResetCode(user).expect(202);
  await requestConfirmationCode(user).expect(202);
  await createResolvedQuery({ author: user });
  await createResolvedQuery({ adviser: user });
  const hubItem = await createHubItem({ author: user });
  const target = { targetType: 'hub', targetId: hubItem.id };
  await requestBookmark(user, target).expect(201);
  await reportTarget(target);
  return user;
}

describe('DELETE /me', () => {
  it('ends every session', async () => {
    const user = await createUser();
    const otherSession = await addSession(user);

    await deleteAccount(user);

    expectError(await requestAs(otherSession).get('/me'), 401, 'invalid_token');
  });

  it('deletes the device tokens', async () => {
    const user = await createUser();
    const deviceToken = await registerDevice(user);

    await deleteAccount(user);

    expect(await listTablesContaining(deviceToken)).toEqual([]);
  });

  it('allows a new registration with the same email', async () => {
    const user = await createUser();

    await deleteAccount(user);

    expect(await requestRegistration({ email: user.email })).toHaveProperty('status', 201);
  });

  it("keeps the Data Bank entry, with the adviser's profession and no author", async () => {
    const adviser = await createVerifiedUser({ profession: 'pharmacist' });
    const { author, query, reply } = await createResolvedQuery({ adviser });

    await deleteAccount(adviser);

    expect(await getResource(author, `/databank/${query.id}`)).toMatchObject({
      adviceBody: reply.body,
      adviceAuthor: null,
      adviceAuthorProfession: 'pharmacist',
    });
  });

  it.each(['author', 'adviser'])(
    "does not lock a query's %s against notifications while it waits for that query's lock",
    async (role) => {
      const { query, [role]: user } = await createResolvedQuery();
      const subscribedQuery = await createQuery();
      await requestAs(user).put(`/queries/${subscribedQuery.id}/subscription`).expect(204);
      const queryLock = await lockRow('queries', query.id);
      const deletionStatus = deleteAccount(user).then(({ status }) => status);
      await queryLock.waitForBlockedStatement();

      await createReply({ query: subscribedQuery });
      await queryLock.releaseLock();

      expect(await deletionStatus).toBe(204);
    },
  );

  it("leaves the name and the email in no table, even if a moderator's reason quoted them", async () => {
    const user = await createUserWithActivity({ name: 'Marit Oyelaran', email: 'mo@example.org' });
    await requestSuspension({ user, reason: `${user.name} advertised ${user.email}` });
    expect(await listTablesContaining(user.name)).toEqual(['audit_reasons', 'users']);

    await deleteAccount(user);

    expect(await listTablesContaining(user.name)).toEqual([]);
    expect(await listTablesContaining(user.email)).toEqual([]);
  });

  it('leaves the user id only in the audit log', async () => {
    const user = await createUserWithActivity();

    await deleteAccount(user);

    expect(await listTablesContaining(user.id)).toEqual(['audit_events']);
  });

  it.each([
    ['verified', 'PH111111', []],
    ['suspended', 'PH222222', ['suspended_registrations']],
  ])(
    'keeps the registration number only after a suspension (%s user)',
    async (status, registrationNumber, expectedTables) => {
      await deleteAccount(await createUser({ status, registrationNumber }));

      expect(await listTablesContaining(registrationNumber)).toEqual(expectedTables);
    },
  );
});

describe('the field rule accountDeleted', () => {
  async function listErrorRules(user) {
    const { body } = await requestAs(user).get('/me').expect(401);
    return body.fields?.map(({ rule }) => rule) ?? [];
  }

  it("is returned to a deleted account's other session", async () => {
    const user = await createUser();

    await deleteAccount(await addSession(user));

    expect(await listErrorRules(user)).toEqual(['accountDeleted']);
  });

  it('is not returned after a sign-out', async () => {
    const user = await createUser();

    await signOut(user);

    expect(await listErrorRules(user)).toEqual([]);
  });

  it('is not returned after 30 days', async () => {
    const user = await createUser();
    await deleteAccount(user);
    await executeStatement(
      testServer.pool,
      sql`UPDATE deleted_account_tokens SET created_at = created_at - interval '30 days'`,
    );

    await runJob('delete_expired_rows');

    expect(await listErrorRules(user)).toEqual([]);
  });
});
