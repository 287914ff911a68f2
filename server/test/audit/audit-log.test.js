import { describe, expect, it } from 'vitest';
import { REJECT_REASON, requestApproval, requestRejection } from '../support/applicants.js';
import { requestEntryUpdate } from '../support/databank.js';
import { createRows } from '../support/lists.js';
import {
  REINSTATEMENT_REASON,
  requestReinstatement,
  requestSuspension,
  SUSPENSION_REASON,
} from '../support/members.js';
import { createCategory, createResolvedQuery } from '../support/queries.js';
import {
  createReportTarget,
  decideReports,
  eraseTarget,
  listTargetAuditEvents,
  removeTarget,
  REPORT_TARGET_TYPES,
  reportTarget,
} from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import {
  createModerator,
  createUser,
  createVerifiedUser,
  deleteAccount,
} from '../support/users.js';

setUpTestServer();

describe('GET /moderation/audit-log', () => {
  it.each([
    ['applicant_approved', 'pending', requestApproval, null],
    ['applicant_rejected', 'pending', requestRejection, REJECT_REASON],
    ['user_suspended', 'verified', requestSuspension, SUSPENSION_REASON],
    ['user_reinstated', 'suspended', requestReinstatement, REINSTATEMENT_REASON],
  ])(
    'lists %s with its moderator, user and reason',
    async (action, status, requestAction, reason) => {
      const user = await createUser({ status });
      const moderator = await createModerator();

      await requestAction({ user, applicant: user, moderator });

      expect(await listTargetAuditEvents({ targetId: user.id })).toMatchObject([
        { action, moderatorName: moderator.name, targetName: user.name, reason },
      ]);
    },
  );

  it('lists the newest action first', async () => {
    const user = await createVerifiedUser();
    await requestSuspension({ user });
    await requestReinstatement({ user });

    const events = await listTargetAuditEvents({ targetId: user.id });

    expect(events).toMatchObject([{ action: 'user_reinstated' }, { action: 'user_suspended' }]);
  });

  it('omits an action that returned an error', async () => {
    const user = await createModerator();

    await requestSuspension({ user });

    expect(await listTargetAuditEvents({ targetId: user.id })).toEqual([]);
  });

  it('keeps an event, without names or reason, after both accounts are deleted', async () => {
    const user = await createVerifiedUser();
    const moderator = await createModerator();
    await requestSuspension({ user, moderator });

    await deleteAccount(user);
    await deleteAccount(moderator);

    expect(await listTargetAuditEvents({ targetId: user.id })).toMatchObject([
      { moderatorId: moderator.id, moderatorName: null, targetName: null, reason: null },
    ]);
  });

  it.each(REPORT_TARGET_TYPES)('gives a title for a visible %s target', async (targetType) => {
    const target = await createReportTarget(targetType);
    await reportTarget(target);

    await decideReports(target, { decision: 'dismiss' });

    expect(await listTargetAuditEvents(target)).toMatchObject([{ targetName: expect.any(String) }]);
  });

  it.each(REPORT_TARGET_TYPES)('gives no title for a removed %s target', async (targetType) => {
    const target = await createReportTarget(targetType);

    await removeTarget(target);

    expect(await listTargetAuditEvents(target)).toMatchObject([{ targetName: null }]);
  });
});

describe('the audit event of a post', () => {
  it("names an erased reply's author, thread and reason", async () => {
    const { query, reply, adviser } = await createResolvedQuery();
    const target = { targetType: 'reply', targetId: reply.id };

    await decideReports(target, { decision: 'remove', reason: 'patient_details', eraseText: true });

    expect(await listTargetAuditEvents(target)).toMatchObject([
      { authorName: adviser.name, queryTitle: query.title, reason: 'patient_details' },
    ]);
  });

  it('keeps the author and thread of a reply that is deleted afterwards', async () => {
    const target = await createReportTarget('reply');
    await reportTarget(target, { reason: 'outdated' });
    await decideReports(target, { decision: 'dismiss' });

    await requestAs(target.author).delete(target.path).expect(204);

    expect(await listTargetAuditEvents(target)).toMatchObject([
      { authorName: target.author.name, queryId: target.content.queryId, reason: 'outdated' },
    ]);
  });

  it("omits the author's name after their account is deleted", async () => {
    const target = await createReportTarget('hub');
    await removeTarget(target);

    await deleteAccount(target.author);

    expect(await listTargetAuditEvents(target)).toMatchObject([{ authorName: null }]);
  });

  it('is erasable from the removal until the erasure', async () => {
    const target = await createReportTarget('hub');
    await removeTarget(target);
    expect(await listTargetAuditEvents(target)).toMatchObject([{ isErasable: true }]);

    await eraseTarget(target);

    expect(await listTargetAuditEvents(target)).toMatchObject([
      { action: 'content_erased', isErasable: false },
      { action: 'content_removed', isErasable: false },
    ]);
  });

  it("names a recategorised entry's adviser and both categories", async () => {
    const [previousCategory, category] = await createRows(2, createCategory);
    const { query, adviser } = await createResolvedQuery({ categoryId: previousCategory.id });

    await requestEntryUpdate(query.id, { categoryId: category.id });

    expect(await listTargetAuditEvents({ targetId: query.id })).toMatchObject([
      {
        authorName: adviser.name,
        categoryName: category.name,
        previousCategoryName: previousCategory.name,
      },
    ]);
  });
});

describe('the audit tables', () => {
  it.each([
    'UPDATE audit_events SET moderator_id = NULL',
    'DELETE FROM audit_events',
    'TRUNCATE audit_events CASCADE',
    "UPDATE audit_reasons SET reason = ''",
  ])('are append-only: %s', async (sqlText) => {
    await expect(testServer.pool.query(sqlText)).rejects.toThrow('append-only');
  });
});
