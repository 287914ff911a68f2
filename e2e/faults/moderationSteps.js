import { expect } from '@playwright/test';
import { createModerator } from '../../test/support/factories';
import { sendRequest } from '../../test/support/workerServer';
import { pressControls, waitForText } from '../support/actions';
import { countRows } from './countRows';

export const CHANGED_TEXT = 'This changed while you were reading it, so nothing was decided.';
export const DELETED_TEXT = 'Nothing was decided. It may have been deleted.';

export async function sendAsOtherModerator(route, body) {
  return sendRequest(await createModerator(), route, body);
}

export function openModeration(page, ...controlNames) {
  return pressControls(page, /^Profile/, /^Moderation/, ...controlNames);
}

/** Returns the `expectOffline` of a screen below Moderation whose data is never saved. */
export function createOfflineAssertion(...controlNames) {
  return async (page) => {
    await waitForText(page, /^Offline/);
    await openModeration(page, ...controlNames);
    await expect(page.getByRole('heading', { name: "Can't reach the server" })).toBeVisible();
  };
}

/** Returns a `countResults` that counts the audit events of `action` by `data.user`. */
export function createAuditCounter(action) {
  return ({ user }) =>
    countRows('audit_events WHERE moderator_id = $1 AND action = $2', [user.id, action]);
}

/** Returns an `expectOutcome` that waits for each of `texts`, and expects no audit event. */
export function createNoDecisionAssertion(...texts) {
  return async (page, { user }) => {
    for (const text of texts) {
      await waitForText(page, text);
    }
    expect(await countRows('audit_events WHERE moderator_id = $1', [user.id])).toBe(0);
  };
}
