import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { getIds, listAllItems } from '../support/lists.js';
import {
  createReportTarget,
  decideReports,
  findReportedTarget,
  hideTarget,
  isTargetListed,
  listTargetAuditEvents,
  REPORT_TARGET_TYPES,
  reportTarget,
  requestDecision,
} from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

const DECISIONS = [
  {
    decision: 'dismiss',
    isListed: true,
    action: 'reports_dismissed',
    reporterOutcomes: ['dismissed'],
    authorOutcomes: [],
    deletedTargetOutcome: 'deleted',
  },
  {
    decision: 'remove',
    isListed: false,
    action: 'content_removed',
    reporterOutcomes: ['removed'],
    authorOutcomes: ['own_content_removed'],
    deletedTargetOutcome: 'removed',
  },
];

let moderator;

beforeAll(async () => {
  moderator = await createModerator();
});

async function listOutcomes(user) {
  const notifications = await listAllItems(user, '/notifications');
  return notifications.map(({ outcome }) => outcome);
}

describe.each(DECISIONS)('the decision $decision', ({ decision, ...expected }) => {
  describe.each(REPORT_TARGET_TYPES)('on a hidden target of type %s', (targetType) => {
    let target;
    let reporters;

    beforeAll(async () => {
      target = await createReportTarget(targetType);
      reporters = await hideTarget(target);
      await decideReports(target, { moderator, decision });
    });

    it("closes all the target's reports", async () => {
      expect(await findReportedTarget(target)).toBeUndefined();
    });

    it('shows the content again only after a dismissal', async () => {
      expect(await isTargetListed(target)).toBe(expected.isListed);
    });

    it('notifies each reporter', async () => {
      for (const reporter of reporters) {
        expect(await listOutcomes(reporter)).toEqual(expected.reporterOutcomes);
      }
    });

    it('notifies the author only of a removal', async () => {
      expect(await listOutcomes(target.author)).toEqual(expected.authorOutcomes);
    });

    it("clears the reports' copies of the text", async () => {
      const { rows } = await testServer.pool.query(
        'SELECT DISTINCT reported_text FROM reports WHERE target_id = $1',
        [target.targetId],
      );

      expect(rows).toEqual([{ reported_text: null }]);
    });

    it('writes one audit event, even when it is repeated', async () => {
      await requestDecision(target, { moderator, decision });

      expect(await listTargetAuditEvents(target)).toMatchObject([
        { action: expected.action, targetType, moderatorId: moderator.id },
      ]);
    });
  });

  it.each(['reply', 'hub'])(
    'applies to a %s target that its author deleted',
    async (targetType) => {
      const target = await createReportTarget(targetType);
      const reporter = await reportTarget(target);
      await requestAs(target.author).delete(target.path).expect(204);

      await decideReports(target, { decision });

      expect(await listOutcomes(reporter)).toEqual([expected.deletedTargetOutcome]);
    },
  );

  it('returns 404 for an unknown target', async () => {
    const target = { targetType: 'query', targetId: randomUUID() };

    expectError(await requestDecision(target, { moderator, decision }), 404, 'not_found');
  });
});

describe('a target without an open report', () => {
  it('returns 404 for a dismissal', async () => {
    const target = await createReportTarget('query');

    const response = await requestDecision(target, { moderator, decision: 'dismiss' });

    expectError(response, 404, 'not_found');
  });

  it.each(REPORT_TARGET_TYPES)('is removed when targetType is %s', async (targetType) => {
    const target = await createReportTarget(targetType);

    await decideReports(target, { moderator, decision: 'remove', reason: 'abusive' });

    expect(await isTargetListed(target)).toBe(false);
  });
});

describe.each(REPORT_TARGET_TYPES)('concurrent decisions on targetType %s', (targetType) => {
  it.each([
    ['dismiss', 'dismiss'],
    ['dismiss', 'remove'],
    ['remove', 'remove'],
  ])('record one decision from %s and %s', async (decision, otherDecision) => {
    const otherModerator = await createModerator();
    const target = await createReportTarget(targetType);
    const reporter = await reportTarget(target);
    const reportIds = getIds((await findReportedTarget(target, moderator)).reports);

    await Promise.all([
      requestDecision(target, { moderator, decision, reportIds }),
      requestDecision(target, { moderator: otherModerator, decision: otherDecision, reportIds }),
    ]);

    const events = await listTargetAuditEvents(target);
    const expected = DECISIONS.find(({ action }) => action === events[0].action);
    expect(events).toHaveLength(1);
    expect(await listOutcomes(reporter)).toEqual(expected.reporterOutcomes);
    expect(await isTargetListed(target)).toBe(expected.isListed);
  });
});
