import { beforeAll, describe, expect, it } from 'vitest';
import { listAllItems } from '../support/lists.js';
import {
  createReportTarget,
  isTargetListed,
  REPORT_TARGET_TYPES,
  requestDecision,
  requestTextEdit,
} from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

let moderator;

beforeAll(async () => {
  moderator = await createModerator();
});

function requestRemoval(target, expectedVersion) {
  return requestDecision(target, {
    moderator,
    decision: 'remove',
    reason: 'other',
    expectedVersion,
  });
}

describe.each(REPORT_TARGET_TYPES)('the removal of an edited %s', (targetType) => {
  async function createEditedTarget() {
    const target = await createReportTarget(targetType);
    await requestTextEdit(target, 'Give 25 mg once a day, and review it after a week.').expect(200);
    return target;
  }

  it('returns version_conflict for the version before the edit', async () => {
    const target = await createEditedTarget();

    const response = await requestRemoval(target, target.content.version);

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
    expect(await isTargetListed(target)).toBe(true);
  });

  it('applies to the version that listUserPosts returns', async () => {
    const target = await createEditedTarget();
    const [post] = await listAllItems(moderator, `/moderation/users/${target.author.id}/posts`);

    await requestRemoval(target, post.version).expect(204);

    expect(post.version).toBe(2);
    expect(await isTargetListed(target)).toBe(false);
  });
});
