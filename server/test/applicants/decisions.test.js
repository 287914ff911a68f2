import { describe, expect, it } from 'vitest';
import {
  REJECT_REASON,
  requestApproval,
  requestRejection,
  requestResubmission,
} from '../support/applicants.js';
import { countStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { createRows } from '../support/lists.js';
import { listNotifications } from '../support/notifications.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import {
  createModerator,
  createUser,
  createVerifiedUser,
  deleteAccount,
} from '../support/users.js';

setUpTestServer();

describe('POST /moderation/applicants/:id/approve', () => {
  it('verifies the applicant under their current name', async () => {
    const applicant = await createUser();

    const response = await requestApproval({ applicant });

    expect(response.body).toMatchObject({ status: 'verified', verifiedName: applicant.name });
  });

  it("grants the applicant's existing session access to content", async () => {
    const applicant = await createUser();
    await requestApproval({ applicant });

    const response = await requestAs(applicant).get('/queries');

    expect(response.status).toBe(200);
  });

  it.each(['verified', 'suspended'])(
    'returns 409 for a number that a %s user holds',
    async (status) => {
      const { registrationNumber } = await createUser({ status });

      const response = await requestApproval({
        applicant: await createUser({ registrationNumber }),
      });

      expectError(response, 409, 'duplicate_registration_number');
    },
  );

  it('approves a number that is held only at another regulator', async () => {
    const { registrationNumber } = await createVerifiedUser({ regulator: 'gphc' });

    const response = await requestApproval({ applicant: await createUser({ registrationNumber }) });

    expect(response.status).toBe(200);
  });

  it('approves a duplicate number at the regulator other, which covers several registers', async () => {
    const registration = { regulator: 'other', regulatorName: 'GDC', registrationNumber: '81234' };
    await createVerifiedUser(registration);

    const response = await requestApproval({ applicant: await createUser(registration) });

    expect(response.status).toBe(200);
  });

  it('verifies one of several concurrently approved applicants with the same number', async () => {
    const moderator = await createModerator();
    const applicants = await createRows(4, () => createUser({ registrationNumber: '6123456' }));

    const statusCounts = await countStatuses(
      applicants.map((applicant) => requestApproval({ applicant, moderator })),
    );

    expect(statusCounts).toEqual({ 200: 1, 409: 3 });
  });
});

describe('POST /moderation/applicants/:id/reject', () => {
  it('returns rejectReason to the applicant', async () => {
    const applicant = await createUser();
    await requestRejection({ applicant });

    const response = await requestAs(applicant).get('/me');

    expect(response.body).toMatchObject({ status: 'rejected', rejectReason: REJECT_REASON });
  });

  it.each([
    ['   ', 'validation_failed'],
    ['You quoted 4857773456', 'patient_identifier'],
  ])('rejects the reason "%s" with %s', async (reason, expectedCode) => {
    const response = await requestRejection({ applicant: await createUser(), reason });

    expect(response.body).toMatchObject({ code: expectedCode, fields: [{ name: 'reason' }] });
  });
});

describe.each([
  ['approval', requestApproval],
  ['rejection', requestRejection],
])('%s', (_decisionName, requestApplicantDecision) => {
  it('returns version_conflict when the details changed since the moderator loaded them', async () => {
    const applicant = await createUser();
    await requestResubmission(applicant, { name: 'Another Name' }).expect(200);

    const response = await requestApplicantDecision({ applicant });

    expectError(response, 409, 'version_conflict');
  });

  it.each(['verified', 'rejected', 'suspended'])(
    'returns user_status_conflict for a %s user',
    async (status) => {
      const response = await requestApplicantDecision({ applicant: await createUser({ status }) });

      expectError(response, 409, 'user_status_conflict');
    },
  );

  it('returns 404 when the applicant has deleted the account', async () => {
    const applicant = await createUser();
    await deleteAccount(applicant);

    const response = await requestApplicantDecision({ applicant });

    expect(response.status).toBe(404);
  });
});

describe('concurrent approval and rejection of one applicant', () => {
  it('applies one decision', async () => {
    const decision = { applicant: await createUser(), moderator: await createModerator() };

    const statusCounts = await countStatuses([
      requestApproval(decision),
      requestRejection(decision),
    ]);

    expect(statusCounts).toEqual({ 200: 1, 409: 1 });
  });
});

describe('verification notifications', () => {
  it('are sent to the applicant for each decision', async () => {
    const applicant = await createUser();
    await requestRejection({ applicant });
    const { body: resubmittedApplicant } = await requestResubmission(applicant);
    await requestApproval({ applicant: resubmittedApplicant });

    const { items } = await listNotifications(applicant);

    const commonFields = { kind: 'verification', targetType: 'user', targetId: applicant.id };
    expect(items).toMatchObject([
      { ...commonFields, outcome: 'approved' },
      { ...commonFields, outcome: 'rejected' },
    ]);
  });

  it('are not repeated by a second approval', async () => {
    const applicant = await createUser();
    await requestApproval({ applicant });
    await requestApproval({ applicant });

    const { items } = await listNotifications(applicant);

    expect(items).toHaveLength(1);
  });
});
