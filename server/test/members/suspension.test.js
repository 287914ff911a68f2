import { describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { getResource } from '../support/lists.js';
import { requestReinstatement, requestSuspension, SUSPENSION_REASON } from '../support/members.js';
import { listNotifications } from '../support/notifications.js';
import { createQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator, createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('POST /moderation/users/:id/suspend', () => {
  it("returns 403 for a suspended member's next content request", async () => {
    const user = await createVerifiedUser();

    await requestSuspension({ user });

    expectError(await requestAs(user).get('/queries'), 403, 'not_verified');
  });

  it('returns suspensionReason to the member', async () => {
    const user = await createVerifiedUser();

    await requestSuspension({ user });

    expect(await getResource(user, '/me')).toMatchObject({
      status: 'suspended',
      suspensionReason: SUSPENSION_REASON,
    });
  });

  it("removes the verified badge from the member's posts", async () => {
    const user = await createVerifiedUser();
    const query = await createQuery({ author: user });

    await requestSuspension({ user });

    const { author } = await getResource(await createVerifiedUser(), `/queries/${query.id}`);
    expect(author.isVerified).toBe(false);
  });

  it('returns 403 for a moderator', async () => {
    expectError(await requestSuspension({ user: await createModerator() }), 403, 'forbidden');
  });

  it.each(['pending', 'rejected', 'suspended'])('returns 409 for a %s user', async (status) => {
    const response = await requestSuspension({ user: await createUser({ status }) });

    expectError(response, 409, 'user_status_conflict');
  });

  it('returns 422 for a patient identifier in the reason', async () => {
    const user = await createVerifiedUser();

    const response = await requestSuspension({ user, reason: 'Posted 485 777 3456' });

    expectError(response, 422, 'patient_identifier');
  });
});

describe('POST /moderation/users/:id/reinstate', () => {
  it('verifies the member again and clears the suspension reason', async () => {
    const user = await createVerifiedUser();
    await requestSuspension({ user });

    const response = await requestReinstatement({ user });

    expect(response.body).toMatchObject({ status: 'verified', suspensionReason: null });
  });

  it('notifies the member', async () => {
    const user = await createUser({ status: 'suspended' });

    await requestReinstatement({ user });

    const { items } = await listNotifications(user);
    expect(items).toMatchObject([{ kind: 'verification', outcome: 'reinstated' }]);
  });

  it.each(['pending', 'rejected', 'verified'])('returns 409 for a %s user', async (status) => {
    const response = await requestReinstatement({ user: await createUser({ status }) });

    expectError(response, 409, 'user_status_conflict');
  });
});
