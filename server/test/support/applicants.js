import { requestAs } from './server.js';
import { createModerator } from './users.js';

export const REJECT_REASON = 'The number is not on the register.';

export async function requestApproval({ applicant, moderator }) {
  return requestAs(moderator ?? (await createModerator()))
    .post(`/moderation/applicants/${applicant.id}/approve`)
    .send({ applicationVersion: applicant.applicationVersion });
}

export async function requestRejection({ applicant, moderator, ...overrides }) {
  return requestAs(moderator ?? (await createModerator()))
    .post(`/moderation/applicants/${applicant.id}/reject`)
    .send({
      applicationVersion: applicant.applicationVersion,
      reason: REJECT_REASON,
      ...overrides,
    });
}

export function requestResubmission(applicant, overrides) {
  const { name, profession, regulator, registrationNumber, careSetting, specialty } = applicant;
  return requestAs(applicant)
    .put('/me/application')
    .send({
      name,
      profession,
      regulator,
      registrationNumber,
      careSetting,
      specialty,
      ...overrides,
    });
}

/** Reads every page of the moderators' queue. */
export async function listAllApplicants() {
  const moderator = await createModerator();
  const applicants = [];
  let cursor;
  do {
    const response = await requestAs(moderator)
      .get('/moderation/applicants')
      .query({ cursor })
      .expect(200);
    applicants.push(...response.body.items);
    cursor = response.body.nextCursor;
  } while (cursor);
  return applicants;
}

export async function findApplicant(user) {
  const applicants = await listAllApplicants();
  return applicants.find(({ id }) => id === user.id);
}
