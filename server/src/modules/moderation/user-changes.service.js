import { insertAuditEvent } from '../audit/audit.repository.js';
import { createNotifications } from '../notifications/fan-out.service.js';

// user_suspended has no outcome, because a suspended user receives no notifications.
const NOTIFICATION_OUTCOME_BY_ACTION = {
  applicant_approved: 'approved',
  applicant_rejected: 'rejected',
  user_reinstated: 'reinstated',
};

/** Writes the audit event of a change of status or role, and its verification notification. */
export async function recordUserChange(client, { userId, moderatorId, action, reason }) {
  const target = { targetType: 'user', targetId: userId };
  await insertAuditEvent(client, { ...target, moderatorId, action, reason });

  const outcome = NOTIFICATION_OUTCOME_BY_ACTION[action];
  if (outcome) {
    await createNotifications(client, {
      ...target,
      recipientIds: [userId],
      kind: 'verification',
      outcome,
    });
  }
}
