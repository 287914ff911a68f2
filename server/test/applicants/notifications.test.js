import { describe, expect, it } from 'vitest';
import { requestApproval, requestRejection, requestResubmission } from '../support/applicants.js';
import { listNotifications } from '../support/notifications.js';
import { setUpTestServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpTestServer();

describe('verification notifications', () => {
  it('tell the applicant of each decision', async () => {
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
