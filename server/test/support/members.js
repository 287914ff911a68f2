import { expect } from 'vitest';
import { requestAs } from './server.js';
import { createModerator } from './users.js';

export const SUSPENSION_REASON = 'Repeated advertising.';
export const REINSTATEMENT_REASON = 'Appeal upheld.';

export async function requestSuspension({ user, moderator, reason = SUSPENSION_REASON }) {
  return requestAs(moderator ?? (await createModerator()))
    .post(`/moderation/users/${user.id}/suspend`)
    .send({ reason, identifiersReviewed: true });
}

export async function requestReinstatement({ user, moderator, reason = REINSTATEMENT_REASON }) {
  return requestAs(moderator ?? (await createModerator()))
    .post(`/moderation/users/${user.id}/reinstate`)
    .send({ reason });
}

export async function suspendUser(user) {
  expect(await requestSuspension({ user })).toHaveProperty('status', 200);
}
