import { beforeEach, describe, expect, it } from 'vitest';
import { createRows, getResource, listAllItems } from '../support/lists.js';
import { createResolvedQuery } from '../support/queries.js';
import {
  createReportTarget,
  findReportedTarget,
  hideTarget,
  removeTarget,
  REPORT_TARGET_TYPES,
  reportTarget,
  requestTextEdit,
} from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createModerator, createUser, deleteAccount } from '../support/users.js';

setUpTestServer();

let moderator;

beforeEach(async () => {
  await testServer.pool.query('DELETE FROM reports');
  moderator = await createModerator();
});

describe.each(REPORT_TARGET_TYPES)('the queue item for targetType %s', (targetType) => {
  let target;
  let originalText;

  beforeEach(async () => {
    target = await createReportTarget(targetType);
    originalText = target.content[target.textField];
    await reportTarget(target, { note: 'The dose is too high.' });
  });

  it("holds the full text, the author and all the target's open reports", async () => {
    await reportTarget(target, { reason: 'outdated', note: ' ' });

    expect(await listAllItems(moderator, '/moderation/reports')).toMatchObject([
      {
        body: originalText,
        author: { id: target.author.id },
        authorVerifiedName: target.author.verifiedName,
        reportCount: 2,
        reports: [
          { reason: 'advertising', note: 'The dose is too high.', isTextChanged: false },
          { reason: 'outdated', note: null, isTextChanged: false },
        ],
      },
    ]);
  });

  it('shows the text of a hidden target', async () => {
    await createRows(2, () => reportTarget(target));

    expect(await findReportedTarget(target)).toMatchObject({
      visibility: 'hidden',
      body: originalText,
    });
  });

  it('keeps the text as reported after its author edits it', async () => {
    const editedText = 'This text replaces the text that was reported.';

    await requestTextEdit(target, editedText);

    expect(await findReportedTarget(target)).toMatchObject({
      body: editedText,
      reports: [{ reportedText: expect.stringContaining(originalText), isTextChanged: true }],
    });
  });
});

describe('GET /moderation/reports', () => {
  it.each(['reply', 'hub'])('keeps a %s target that its author deleted', async (targetType) => {
    const target = await createReportTarget(targetType);
    await reportTarget(target);

    await requestAs(target.author).delete(target.path);

    expect(await findReportedTarget(target)).toMatchObject({
      visibility: 'deleted',
      body: null,
      author: { id: target.author.id },
      reports: [{ reportedText: expect.stringContaining(target.content[target.textField]) }],
    });
  });

  it("gives a reply its query's id and title", async () => {
    const { query, reply } = await createResolvedQuery();
    const target = { targetType: 'reply', targetId: reply.id };

    await reportTarget(target);

    expect(await findReportedTarget(target)).toMatchObject({
      queryId: query.id,
      title: query.title,
    });
  });

  it('gives accepted advice its Data Bank entry', async () => {
    const { query, reply } = await createResolvedQuery();
    const target = { targetType: 'reply', targetId: reply.id };

    await reportTarget(target);

    expect(await findReportedTarget(target)).toMatchObject({
      entry: { id: query.id, hidden: false, status: 'current' },
    });
  });

  it.each([
    ['member', true],
    ['moderator', false],
  ])('sets canSuspendAuthor for the role %s to %s', async (role, expected) => {
    const author = await createUser({ status: 'verified', role });
    const target = await createReportTarget('hub', { author });

    await reportTarget(target);

    expect(await findReportedTarget(target)).toHaveProperty('canSuspendAuthor', expected);
  });

  it('keeps a report whose reporter and author deleted their accounts', async () => {
    const target = await createReportTarget('hub');
    const reporter = await reportTarget(target);

    await deleteAccount(reporter);
    await deleteAccount(target.author);

    expect(await findReportedTarget(target)).toMatchObject({ author: null, reportCount: 1 });
  });

  it('lists urgent targets first, then by oldest open report, across pages', async () => {
    const targets = await createRows(21, () => createReportTarget('hub'));
    for (const target of [...targets, targets[0]]) {
      await reportTarget(target);
    }
    const urgentTarget = targets.pop();
    await reportTarget(urgentTarget, { reason: 'unsafe_advice' });

    const items = await listAllItems(moderator, '/moderation/reports');

    expect(items).toMatchObject([urgentTarget, ...targets].map(({ targetId }) => ({ targetId })));
  });
});

describe('GET /moderation/summary', () => {
  it('counts and dates only pending applicants', async () => {
    const [firstApplicant] = await createRows(2, createUser);
    await createUser({ status: 'rejected' });

    expect(await getResource(moderator, '/moderation/summary')).toMatchObject({
      applicantCount: 2,
      oldestAppliedAt: firstApplicant.appliedAt,
    });
  });

  it('counts each target with open reports once', async () => {
    await hideTarget(await createReportTarget('query'));
    await removeTarget(await createReportTarget('hub'));

    expect(await getResource(moderator, '/moderation/summary')).toMatchObject({
      reportedTargetCount: 1,
    });
  });

  it('counts each urgent target once', async () => {
    const [target, urgentTarget] = await createRows(2, () => createReportTarget('hub'));
    await reportTarget(target);
    await createRows(2, () => reportTarget(urgentTarget, { reason: 'patient_details' }));

    expect(await getResource(moderator, '/moderation/summary')).toMatchObject({
      urgentTargetCount: 1,
    });
  });

  it('dates the oldest open report, even when a later one is urgent', async () => {
    const [target, urgentTarget] = await createRows(2, () => createReportTarget('hub'));
    await reportTarget(target);
    await reportTarget(urgentTarget, { reason: 'patient_details' });

    const { oldestReportedAt } = await getResource(moderator, '/moderation/summary');

    expect(oldestReportedAt).toBe((await findReportedTarget(target, moderator)).firstReportedAt);
  });
});
