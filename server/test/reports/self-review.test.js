import { beforeEach, describe, expect, it } from 'vitest';
import { createRows } from '../support/lists.js';
import {
  createReportTarget,
  findReportedTarget,
  reportTarget,
  requestDecision,
} from '../support/reports.js';
import { setUpTestServer, testServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

setUpTestServer();

describe.each([
  { moderatorCount: 1, canDismiss: true, expectedStatus: 204 },
  { moderatorCount: 2, canDismiss: false, expectedStatus: 403 },
])(
  "a moderator's own post, with moderatorCount $moderatorCount",
  ({ moderatorCount, canDismiss, expectedStatus }) => {
    let moderator;
    let target;

    beforeEach(async () => {
      await testServer.pool.query("UPDATE users SET role = 'member'");
      [moderator] = await createRows(moderatorCount, createModerator);
      target = await createReportTarget('hub', { author: moderator });
      await reportTarget(target);
    });

    it(`has canDismiss ${canDismiss}`, async () => {
      expect(await findReportedTarget(target, moderator)).toMatchObject({ canDismiss });
    });

    it(`returns ${expectedStatus} for a dismissal`, async () => {
      const response = await requestDecision(target, { moderator, decision: 'dismiss' });

      expect(response.status).toBe(expectedStatus);
    });

    it('returns 204 for a removal', async () => {
      const response = await requestDecision(target, { moderator, decision: 'remove' });

      expect(response.status).toBe(204);
    });
  },
);
