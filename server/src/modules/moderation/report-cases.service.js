// A report case is one target with its open reports.
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../common/errors.js';
import { listReportCases } from './report-queue.repository.js';
import { findContentForUpdate } from './report-targets.repository.js';
import { listReportsForUpdate } from './reports.repository.js';
import { isSelfReviewAllowed } from './self-review.service.js';

/** Hashes what a moderator reads: the current text, and each open report's reason and note. */
function computeCaseDigest(fullText, openReports) {
  const reportTexts = openReports.map(({ id, reason, note }) => JSON.stringify([id, reason, note]));
  return createHash('sha256')
    .update(JSON.stringify([fullText, reportTexts.toSorted()]))
    .digest('hex');
}

export async function listReportedTargets(db, { moderatorId, cursor }) {
  const page = await listReportCases(db, { cursor });
  const canDismissOwn = await isSelfReviewAllowed(db, moderatorId);
  const items = page.items.map(({ fullText, isRoutine, ...item }) => ({
    ...item,
    isUrgent: !isRoutine,
    reportCount: item.reports.length,
    caseDigest: computeCaseDigest(fullText, item.reports),
    canDismiss: canDismissOwn || item.author?.id !== moderatorId,
  }));
  return { ...page, items };
}

/**
 * Locks the target, which serializes its reports and decisions. `content` is undefined when its
 * author deleted it, and `reports` includes closed reports.
 */
export async function lockReportCase(client, target) {
  const content = await findContentForUpdate(client, target);
  const reports = await listReportsForUpdate(client, target);
  return {
    target,
    content,
    reports,
    openReports: reports.filter(({ state }) => state === 'open'),
    authorId: content?.authorId ?? reports[0]?.targetAuthorId,
  };
}

function createConflictError(field) {
  return new ApiError('version_conflict', `${field.name} ${field.message}`, { fields: [field] });
}

function assertOpenReportIds({ reports, openReports }, reportIds) {
  const submittedIds = new Set(reportIds.map((id) => id.toLowerCase()));
  const closedReport = reports.find(({ id, state }) => submittedIds.has(id) && state !== 'open');
  if (closedReport) {
    const { id, state } = closedReport;
    const message = `contains reportId ${id}, which has state ${state}`;
    throw createConflictError({ name: 'reportIds', rule: state, message });
  }
  if (!isDeepStrictEqual(submittedIds, new Set(openReports.map(({ id }) => id)))) {
    const message = 'must list each open report of the target';
    throw createConflictError({ name: 'reportIds', rule: 'changed', message });
  }
}

/** Throws version_conflict unless the optional `reportIds` and `caseDigest` are current. */
export function assertCaseUnchanged(reportCase, { reportIds, caseDigest }) {
  const { content, openReports } = reportCase;
  if (reportIds) {
    assertOpenReportIds(reportCase, reportIds);
  }
  if (caseDigest && caseDigest !== computeCaseDigest(content?.fullText, openReports)) {
    const message = 'does not match the current text and open reports';
    throw createConflictError({ name: 'caseDigest', rule: 'changed', message });
  }
}
