import { describe, expect, it } from 'vitest';
import { requestApproval } from '../support/applicants.js';
import {
  requestConfirmationCode,
  requestRegistration,
  requestResetCode,
  requestSignIn,
  WRONG_PASSWORD,
} from '../support/auth.js';
import { expectError } from '../support/errors.js';
import { createHubItem } from '../support/hub.js';
import { getResource } from '../support/lists.js';
import { fakeMailer } from '../support/mail.js';
import { requestSuspension } from '../support/members.js';
import { registerDevice } from '../support/notifications.js';
import { createResolvedQuery } from '../support/queries.js';
import { reportTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer({ mailer: fakeMailer });

function deleteAccount(user) {
  return requestAs(user).delete('/me').expect(204);
}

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
  await requestAs(user).post('/bookmarks').send(target).expect(201);
  await reportTarget(target);
  return user;
}

describe('DELETE /me', () => {
  it('ends every session', async () => {
    const user = await createUser();
    const { body: otherSession } = await requestSignIn(user).expect(200);

    await deleteAccount(user);

    expectError(await requestAs(otherSession).get('/me'), 401, 'invalid_token');
  });

  it('deletes the device tokens', async () => {
    const user = await createUser();
    const deviceToken = await registerDevice(user);

    await deleteAccount(user);

    expect(await listTablesContaining(deviceToken)).toEqual([]);
  });

  it('lets the email register again', async () => {
    const user = await createUser();

    await deleteAccount(user);

    expect(await requestRegistration({ email: user.email })).toHaveProperty('status', 201);
  });

  it("keeps accepted advice, with the author's profession and no author", async () => {
    const adviser = await createVerifiedUser({ profession: 'pharmacist' });
    const { author, query } = await createResolvedQuery({ adviser });

    await deleteAccount(adviser);

    const { items } = await getResource(author, `/queries/${query.id}/replies`);
    expect(items).toMatchObject([{ author: null, authorProfession: 'pharmacist', accepted: true }]);
  });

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
