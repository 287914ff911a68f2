import { describe, expect, it } from 'vitest';
import { REJECT_REASON, requestApproval, requestRejection } from '../support/applicants.js';
import {
  REINSTATEMENT_REASON,
  requestReinstatement,
  requestSuspension,
  SUSPENSION_REASON,
} from '../support/members.js';
import {
  createReportTarget,
  decideReports,
  listTargetAuditEvents,
  removeTarget,
  REPORT_TARGET_TYPES,
  reportTarget,
} from '../support/reports.js';
import { setUpTestServer, testServer } from '../support/server.js';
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

  it('omits a refused action', async () => {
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
