import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createRows, getIds } from '../support/lists.js';
import {
  createReportTarget,
  decideReports,
  findReportedTarget,
  listTargetAuditEvents,
  reportTarget,
  requestDecision,
  requestReport,
  requestTextEdit,
} from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

const EDITED_TEXT = 'Give 25 mg once a day.';

setUpTestServer();

let moderator;
let target;
let reporter;
let reportIds;
let caseDigest;

beforeAll(async () => {
  moderator = await createModerator();
});

beforeEach(async () => {
  target = await createReportTarget('reply');
  reporter = await reportTarget(target);
  const item = await findReportedTarget(target, moderator);
  reportIds = getIds(item.reports);
  caseDigest = item.caseDigest;
});

function expectConflict(response, rule) {
  expect(response).toMatchObject({
    status: 409,
    body: { code: 'version_conflict', fields: [{ rule }] },
  });
}

describe.each(['dismiss', 'remove'])('the decision %s', (decision) => {
  function requestCheckedDecision() {
    return requestDecision(target, { moderator, decision, reportIds, caseDigest });
  }

  it('closes a case that has not changed', async () => {
    await requestCheckedDecision().expect(204);

    expect(await findReportedTarget(target, moderator)).toBeUndefined();
  });

  it('changes nothing when reportIds omits later reports', async () => {
    await requestTextEdit(target, EDITED_TEXT);
    await createRows(2, () => reportTarget(target));

    const response = await requestDecision(target, { moderator, decision, reportIds });

    expectConflict(response, 'changed');
    expect(await findReportedTarget(target, moderator)).toMatchObject({
      visibility: 'hidden',
      reportCount: 3,
    });
  });

  it('returns version_conflict after an edit of the text', async () => {
    await requestTextEdit(target, EDITED_TEXT);

    expectConflict(await requestCheckedDecision(), 'changed');
  });

  it('returns version_conflict after an update of a report', async () => {
    await requestReport(target, { reporter, reason: 'patient_details' });

    expectConflict(await requestCheckedDecision(), 'changed');
  });

  it('accepts the caseDigest of a deleted target', async () => {
    await requestAs(target.author).delete(target.path);
    ({ caseDigest } = await findReportedTarget(target, moderator));

    expect(await requestCheckedDecision()).toHaveProperty('status', 204);
  });

  it.each([
    ['dismiss', 'dismissed'],
    ['remove', 'actioned'],
  ])('after the decision %s returns the rule %s', async (earlierDecision, expectedRule) => {
    await decideReports(target, { decision: earlierDecision });

    expectConflict(await requestCheckedDecision(), expectedRule);
  });
});

it('erases a post that another moderator removed without eraseText', async () => {
  await decideReports(target, { decision: 'remove' });

  await decideReports(target, { decision: 'remove', reportIds, caseDigest, eraseText: true });

  const [latestEvent] = await listTargetAuditEvents(target);
  expect(latestEvent.action).toBe('content_erased');
});
