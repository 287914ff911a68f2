import { listModeratorIds } from '../../src/modules/moderation/moderators.repository.js';
import { findContentForUpdate } from '../../src/modules/moderation/report-targets.repository.js';
import {
  markTargetRemoved,
  setTargetHidden,
} from '../../src/modules/moderation/report-targets.service.js';
import {
  listReportsForUpdate,
  markAlertSent,
} from '../../src/modules/moderation/reports.repository.js';
import { HIDING_REPORT_COUNT } from '../../src/modules/moderation/reports.service.js';
import { insertRow, insertSampleNotification } from './rows.js';
import { addDelay } from './times.js';

function getDecision({ dismissal, removal }) {
  if (removal) {
    return { ...removal, state: 'actioned', outcome: 'removed', action: 'content_removed' };
  }
  return (
    dismissal && {
      ...dismissal,
      state: 'dismissed',
      outcome: 'dismissed',
      action: 'reports_dismissed',
    }
  );
}

async function insertDecision({ db, userIds }, targetType, content) {
  const { moderator, delay, outcome, action } = getDecision(content);
  const event = {
    target_type: targetType,
    target_id: content.id,
    created_at: addDelay(content.createdAt, delay),
  };
  const [{ reason }] = content.reports;
  const notification = { ...event, kind: 'report_outcome' };

  await insertRow(db, 'audit_events', {
    ...event,
    action,
    report_reason: reason,
    moderator_id: userIds[moderator],
  });
  for (const { reporter } of content.reports) {
    await insertSampleNotification(db, { ...notification, user_id: userIds[reporter], outcome });
  }
  if (content.removal) {
    await markTargetRemoved(db, { targetType, targetId: content.id });
    await insertSampleNotification(db, {
      ...notification,
      user_id: userIds[content.author],
      outcome: 'own_content_removed',
      reason,
    });
  }
}

async function insertUrgentReportAlerts(db, target) {
  const [{ id, isUrgent, reason, createdAt }] = await listReportsForUpdate(db, target);
  if (!isUrgent) {
    return;
  }

  await markAlertSent(db, id);
  for (const moderatorId of await listModeratorIds(db)) {
    await insertSampleNotification(db, {
      user_id: moderatorId,
      kind: 'moderation_alert',
      outcome: 'urgent_report',
      reason,
      target_type: target.targetType,
      target_id: target.targetId,
      created_at: createdAt,
    });
  }
}

/** Inserts the reports on `content`, and the moderator's decision if it has one. */
export async function insertSampleReports(context, targetType, content) {
  const { db, userIds } = context;
  if (!content.reports) {
    return;
  }
  const target = { targetType, targetId: content.id };
  const decision = getDecision(content);
  const { fullText } = await findContentForUpdate(db, target);

  for (const { reporter, delay, reason, note } of content.reports) {
    await insertRow(db, 'reports', {
      reporter_id: userIds[reporter],
      target_type: targetType,
      target_id: content.id,
      target_author_id: userIds[content.author],
      reason,
      note,
      reported_text: decision ? null : fullText,
      state: decision?.state,
      created_at: addDelay(content.createdAt, delay),
    });
  }
  await insertUrgentReportAlerts(db, target);
  if (decision) {
    await insertDecision(context, targetType, content);
  } else if (content.reports.length >= HIDING_REPORT_COUNT) {
    await setTargetHidden(db, target, true);
  }
}
