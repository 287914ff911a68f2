// The data, navigation and conflicts that the writes to several post types share.
import { expect } from '@playwright/test';
import {
  createMember,
  createPharmacist,
  createQuery,
  createReply,
  QUERY_TEXT,
  removeContent,
} from '../../test/support/factories';
import { pressControls, waitForText } from '../support/actions';
import { expectFieldValues } from './steps';

export const NOT_FOUND_TEXT = 'This is no longer available.';
export const RESOLVED_TEXT =
  'This query has been resolved, so it and its replies can’t be changed.';
export const EDITED_TEXT = 'Her last INR was 3.4, and she also takes amiodarone.';
export const OTHER_PHONE_TEXT = 'Her last INR was 2.1, and she takes nothing else.';

/** Returns an open query with one reply, and both of their authors. */
export async function createThread() {
  const queryAuthor = await createMember({ name: 'Quentin Ash' });
  const adviser = await createPharmacist();
  const query = await createQuery({ author: queryAuthor });
  return { queryAuthor, adviser, query, reply: await createReply({ query, author: adviser }) };
}

export function openQuery(page) {
  return pressControls(page, new RegExp(`^${QUERY_TEXT.title}`));
}

export function openEntry(page) {
  return pressControls(page, 'Data Bank', new RegExp(`^${QUERY_TEXT.title}(?!, Resolved)`));
}

export function openHubItem(page, { hubItem }) {
  return pressControls(page, 'Learning Hub', new RegExp(`^${hubItem.title}`));
}

export function removeQuery({ query }) {
  return removeContent({ targetType: 'query', targetId: query.id });
}

export function removeReply({ reply }) {
  return removeContent({ targetType: 'reply', targetId: reply.id });
}

export function removeHubItem({ hubItem }) {
  return removeContent({ targetType: 'hub', targetId: hubItem.id });
}

/** Expects the error, and that the detail screen no longer shows its post. */
export async function expectUnavailablePost(page) {
  await waitForText(page, NOT_FOUND_TEXT);
  await waitForText(page, /^No longer available$/);
}

/** Expects OTHER_PHONE_TEXT in EditConflictSheet, and then replaces it with the draft. */
export async function overwriteConflictingEdit(page) {
  const sheet = page.getByRole('dialog', { name: 'This was edited after you started' });
  await expect(sheet).toContainText(OTHER_PHONE_TEXT);
  await pressControls(page, 'Replace it with my draft');
}

/** Expects that the form keeps `draft`, and that closing it offers the text with `reasonText`. */
export async function expectUnsavedEdit(page, draft, reasonText) {
  await expectFieldValues(page, draft);
  await pressControls(page, 'Close');
  const sheet = page.getByRole('dialog', { name: 'Your edit wasn’t saved' });
  await expect(sheet).toContainText(reasonText);
  await expect(sheet).toContainText(EDITED_TEXT);
}
