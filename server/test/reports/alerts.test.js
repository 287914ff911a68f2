import { beforeEach, describe, expect, it } from 'vitest';
import { registerDevice } from '../support/devices.js';
import { runJob } from '../support/jobs.js';
import { createRows, listAllItems } from '../support/lists.js';
import { setUpPushServer } from '../support/push.js';
import {
  createReportTarget,
  decideReports,
  reportTarget,
  requestReport,
} from '../support/reports.js';
import { testServer } from '../support/server.js';
import { blockUser, createModerator, createUser, createVerifiedUser } from '../support/users.js';

const URGENT_REPORT = { reason: 'unsafe_advice' };

const { listSentPushes } = setUpPushServer();

let moderator;
let target;

beforeEach(async () => {
  await testServer.pool.query(
    "DELETE FROM reports; DELETE FROM users WHERE role = 'moderator' OR status = 'pending'",
  );
  moderator = await createModerator();
  target = await createReportTarget('hub');
});

async function listAlertOutcomes(user = moderator) {
  const notifications = await listAllItems(user, '/notifications');
  return notifications
    .filter(({ kind }) => kind === 'moderation_alert')
    .map(({ outcome }) => outcome);
}

describe('the alert of an urgent report', () => {
  it.each(['unsafe_advice', 'patient_details'])('reaches each moderator for %s', async (reason) => {
    const otherModerator = await createModerator();

    await reportTarget(target, { reason });

    expect(await listAlertOutcomes(moderator)).toEqual(['urgent_report']);
    expect(await listAlertOutcomes(otherModerator)).toEqual(['urgent_report']);
  });

  it('is not sent for another reason', async () => {
    await reportTarget(target, { reason: 'outdated' });

    expect(await listAlertOutcomes()).toEqual([]);
  });

  it('is not sent to a member', async () => {
    await reportTarget(target, URGENT_REPORT);

    expect(await listAlertOutcomes(target.author)).toEqual([]);
  });

  it("is pushed without the post's text", async () => {
    await registerDevice(moderator);

    await reportTarget(target, URGENT_REPORT);

    const pushes = await listSentPushes();
    expect(pushes).toHaveLength(1);
    expect(JSON.stringify(pushes)).not.toContain(target.content.title);
  });

  it('is sent once for several reports on one target', async () => {
    await Promise.all([reportTarget(target, URGENT_REPORT), reportTarget(target, URGENT_REPORT)]);

    expect(await listAlertOutcomes()).toEqual(['urgent_report']);
  });

  it('is sent once when a report becomes urgent twice', async () => {
    const reporter = await createVerifiedUser();

    for (const reason of ['outdated', 'patient_details', 'other', 'unsafe_advice']) {
      await requestReport(target, { reporter, reason });
    }

    expect(await listAlertOutcomes()).toEqual(['urgent_report']);
  });

  it('is sent again for a new report after a dismissal', async () => {
    await reportTarget(target, URGENT_REPORT);
    await decideReports(target, { moderator, decision: 'dismiss' });

    await reportTarget(target, URGENT_REPORT);

    expect(await listAlertOutcomes()).toEqual(['urgent_report', 'urgent_report']);
  });

  it('reaches a moderator who blocked the reporter', async () => {
    const reporter = await createVerifiedUser();
    await blockUser(moderator, reporter.id);

    await requestReport(target, { reporter, ...URGENT_REPORT });

    expect(await listAlertOutcomes()).toEqual(['urgent_report']);
  });
});

describe('the job send_moderation_summaries', () => {
  it.each([
    ['applicants', () => createRows(2, createUser)],
    ['reports', () => createRows(2, () => reportTarget(target))],
  ])('sends one summary a day for waiting %s', async (_queueName, fillQueue) => {
    await fillQueue();

    await createRows(2, () => runJob('send_moderation_summaries'));

    expect(await listAlertOutcomes()).toEqual(['daily_summary']);
  });

  it('sends another summary on the next day', async () => {
    await createUser();
    await runJob('send_moderation_summaries');
    await testServer.pool.query("UPDATE notifications SET created_at = now() - interval '1 day'");

    await runJob('send_moderation_summaries');

    expect(await listAlertOutcomes()).toEqual(['daily_summary', 'daily_summary']);
  });

  it('sends nothing while every queue is empty', async () => {
    await runJob('send_moderation_summaries');

    expect(await listAlertOutcomes()).toEqual([]);
  });
});
