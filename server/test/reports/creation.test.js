import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { countParallelStatuses } from '../support/concurrency.js';
import { expectError } from '../support/errors.js';
import { createRows } from '../support/lists.js';
import {
  createReportTarget,
  decideReports,
  findReportedTarget,
  hideTarget,
  isTargetListed,
  REPORT_TARGET_TYPES,
  reportTarget,
  requestReport,
} from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

describe.each(REPORT_TARGET_TYPES)('POST /reports with targetType %s', (targetType) => {
  let target;
  let reporter;

  beforeEach(async () => {
    target = await createReportTarget(targetType);
    reporter = await createVerifiedUser();
  });

  it('creates an open report', async () => {
    const fields = { reason: 'outdated', note: 'The guidance changed.' };

    const response = await requestReport(target, { reporter, ...fields }).expect(201);

    expect(response.body).toMatchObject({ ...fields, reporterId: reporter.id, state: 'open' });
  });

  it("returns 403 for a report on the member's own content", async () => {
    expectError(await requestReport(target, { reporter: target.author }), 403, 'forbidden');
  });

  it('returns 404 for an unknown target', async () => {
    const response = await requestReport({ targetType, targetId: randomUUID() }, { reporter });

    expectError(response, 404, 'not_found');
  });

  it('keeps the target visible after two open reports', async () => {
    await createRows(2, () => reportTarget(target));

    expect(await isTargetListed(target)).toBe(true);
  });

  it('hides the target at the third open report', async () => {
    await createRows(3, () => reportTarget(target));

    expect(await isTargetListed(target)).toBe(false);
  });

  it('hides the target when three reports arrive concurrently', async () => {
    const reporters = await createRows(3, createVerifiedUser);

    await Promise.all(reporters.map((user) => requestReport(target, { reporter: user })));

    expect(await isTargetListed(target)).toBe(false);
  });

  it('keeps one open report for a member who reports three times', async () => {
    await countParallelStatuses(3, () => requestReport(target, { reporter }));

    expect(await findReportedTarget(target)).toMatchObject({
      reportCount: 1,
      visibility: 'visible',
    });
  });

  it('returns the existing report for a repeat, even once the target is hidden', async () => {
    await createRows(2, () => reportTarget(target));
    const firstResponse = await requestReport(target, { reporter });

    const response = await requestReport(target, { reporter }).expect(200);

    expect(response.body).toEqual(firstResponse.body);
  });

  it("updates the member's open report with a new reason and note", async () => {
    const { body: report } = await requestReport(target, { reporter, reason: 'outdated' });
    const fields = { reason: 'patient_details', note: 'It names the care home.' };

    await requestReport(target, { reporter, ...fields }).expect(200);

    expect(await findReportedTarget(target)).toMatchObject({
      isUrgent: true,
      reports: [{ id: report.id, ...fields }],
    });
  });

  it('counts from zero again after a dismissal', async () => {
    const [firstReporter] = await hideTarget(target);
    await decideReports(target, { decision: 'dismiss' });

    await requestReport(target, { reporter: firstReporter }).expect(201);

    expect(await isTargetListed(target)).toBe(true);
  });
});
