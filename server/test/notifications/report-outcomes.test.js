import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/notifications.js';
import {
  createReportTarget,
  decideReports,
  removeTarget,
  reportTarget,
} from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';

setUpTestServer();

describe.each([
  { targetType: 'query', noun: 'query', expectedTargetType: 'query' },
  { targetType: 'reply', noun: 'reply', expectedTargetType: 'query' },
  { targetType: 'hub', noun: 'Learning Hub item', expectedTargetType: 'hub' },
])('the outcome of a report on a $noun', ({ targetType, noun, expectedTargetType }) => {
  it('notifies the reporter of a removal, without a target', async () => {
    const target = await createReportTarget(targetType);
    const reporter = await reportTarget(target);

    await decideReports(target, { decision: 'remove' });

    expect(await listNotifications(reporter)).toMatchObject({
      items: [{ text: `A ${noun} you reported was removed`, target: null }],
    });
  });

  it('notifies the author of a removal, without naming the reporter', async () => {
    const target = await createReportTarget(targetType);

    await removeTarget(target);

    expect(await listNotifications(target.author)).toMatchObject({
      items: [{ text: `Your ${noun} was removed: advertising`, target: null }],
    });
  });

  it('notifies the reporter of a dismissal, with a target to open', async () => {
    const target = await createReportTarget(targetType);
    const reporter = await reportTarget(target);

    await decideReports(target, { decision: 'dismiss' });

    const { items } = await listNotifications(reporter);
    expect(items).toMatchObject([
      {
        text: `A ${noun} you reported was reviewed and kept`,
        target: { type: expectedTargetType, id: target.content.queryId ?? target.targetId },
      },
    ]);
  });
});

describe('dismissing a report on a reply whose query is removed', () => {
  it('notifies the reporter with outcome removed', async () => {
    const target = await createReportTarget('reply');
    const reporter = await reportTarget(target);
    await removeTarget({ targetType: 'query', targetId: target.content.queryId });

    await decideReports(target, { decision: 'dismiss' });

    expect(await listNotifications(reporter)).toMatchObject({ items: [{ outcome: 'removed' }] });
  });
});
