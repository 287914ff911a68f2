import { describe, expect, it } from 'vitest';
import { requestRejection, requestResubmission } from '../support/applicants.js';
import { expectError } from '../support/errors.js';
import { setUpTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpTestServer();

describe('PUT /me/application', () => {
  it('replaces the details and increments applicationVersion', async () => {
    const applicant = await createUser();

    const response = await requestResubmission(applicant, {
      regulator: 'nmc',
      registrationNumber: '12a 3456e',
    });

    expect(response.body).toMatchObject({
      regulator: 'nmc',
      registrationNumber: '12A3456E',
      applicationVersion: 2,
    });
  });

  it('returns a rejected applicant to pending, without the reason', async () => {
    const applicant = await createUser();
    await requestRejection({ applicant });

    const response = await requestResubmission(applicant);

    expect(response.body).toMatchObject({ status: 'pending', rejectReason: null });
  });

  it("keeps a pending applicant's position in the queue", async () => {
    const applicant = await createUser();

    const response = await requestResubmission(applicant);

    expect(response.body.appliedAt).toBe(applicant.appliedAt);
  });

  it.each(['verified', 'suspended'])('returns 403 to a %s user', async (status) => {
    const response = await requestResubmission(await createUser({ status }));

    expectError(response, 403, 'forbidden');
  });

  it('requires regulatorName when regulator is other', async () => {
    const response = await requestResubmission(await createUser(), { regulator: 'other' });

    expect(response.body.fields).toMatchObject([{ name: 'regulatorName', rule: 'required' }]);
  });
});
