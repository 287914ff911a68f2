import { describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/errors.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe('GET /me', () => {
  it.each(['pending', 'verified', 'rejected', 'suspended'])(
    'returns the account of a %s user',
    async (status) => {
      const { token, ...user } = await createUser({ status });

      const response = await requestAs({ token }).get('/me');

      expect(response.body).toEqual(user);
    },
  );
});

describe('PATCH /me', () => {
  it.each([
    [{ name: 'Siân O’Neill' }, true],
    [{ specialty: 'Renal <adult>' }, false],
    [{ careSetting: 'both' }, false],
  ])('changes only %o, with isNameBeingChecked %s', async (changes, isNameBeingChecked) => {
    const { token, ...user } = await createVerifiedUser();

    const response = await requestAs({ token }).patch('/me').send(changes);

    expect(response.body).toEqual({ ...user, ...changes, isNameBeingChecked });
  });

  it('changes only the submitted field of pushEnabled', async () => {
    const user = await createVerifiedUser();

    const response = await requestAs(user)
      .patch('/me')
      .send({ pushEnabled: { replies: false } });

    expect(response.body.pushEnabled).toEqual({
      replies: false,
      accepted: true,
      helpRequests: true,
    });
  });

  it.each([
    ['role', 'moderator'],
    ['profession', 'nurse'],
    ['registrationNumber', '7654321'],
    ['verifiedName', 'Another Name'],
  ])('returns 400 for a change to %s', async (name, value) => {
    const user = await createVerifiedUser();

    const response = await requestAs(user)
      .patch('/me')
      .send({ [name]: value });

    expectFieldError(response, name);
  });

  it('rejects a patient identifier in text that members can read', async () => {
    const user = await createVerifiedUser();

    const response = await requestAs(user).patch('/me').send({ specialty: 'See 485 777 3456' });

    expectError(response, 422, 'patient_identifier');
  });
});
