import { listAllItems } from './lists.js';
import { requestAs } from './server.js';
import { createModerator } from './users.js';

export const REJECT_REASON = 'The number is not on the register.';

export async function requestApproval({ applicant, moderator }) {
  return requestAs(moderator ?? (await createModerator()))
    .post(`/moderation/applicants/${applicant.id}/approve`)
    .send({ applicationVersion: applicant.applicationVersion });
}

export async function requestRejection({ applicant, moderator, reason = REJECT_REASON }) {
  return requestAs(moderator ?? (await createModerator()))
    .post(`/moderation/applicants/${applicant.id}/reject`)
    .send({ applicationVersion: applicant.applicationVersion, reason });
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

export async function listAllApplicants() {
  return listAllItems(await createModerator(), '/moderation/applicants');
}

export async function findApplicant(user) {
  const applicants = await listAllApplicants();
  return applicants.find(({ id }) => id === user.id);
}
