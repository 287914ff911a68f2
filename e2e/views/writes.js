import { expect } from '@playwright/test';
import { fillFields, pressControls, waitForText } from '../support/actions';
import { ROUTE_HANDLER_BY_STATE, simulateQueryDeletion } from '../support/dataStates';
import { API_URL } from '../support/settings';
import { COLLEAGUE_QUERY, openReplyEditor, OWN_QUERY } from './queries';

const QUERY_BODY = 'A widespread rash appeared three days after starting allopurinol.\n';

/** Passes the requests that change a query or a reply to `handleRoute`, instead of the server. */
function interceptWrites(page, handleRoute) {
  return page.route(new RegExp(`^${API_URL}/queries`), (route) =>
    route.request().method() === 'GET' ? route.fallback() : handleRoute(route),
  );
}

function rejectWrites(page, code) {
  return interceptWrites(page, (route) => route.fulfill({ status: 409, json: { code } }));
}

/** Rejects the edit of a reply, and then serves its query as resolved by that reply. */
function simulateAcceptance(page) {
  return page.route(`${API_URL}/replies/*`, async (editRoute) => {
    const acceptedReplyId = editRoute.request().url().split('/').at(-1);
    await page.route(`${API_URL}/queries/*`, async (route) => {
      const response = await route.fetch();
      const query = await response.json();
      const changes = { state: 'resolved', acceptedReplyId, revision: query.revision + 1 };
      await route.fulfill({ response, json: { ...query, ...changes } });
    });
    await editRoute.fulfill({ status: 409, json: { code: 'query_not_open' } });
  });
}

async function submitQuery(page, body = QUERY_BODY) {
  await fillFields(page, { Title: 'Widespread rash on allopurinol', 'Your query': body });
  await pressControls(page, 'Category', 'Dermatology', 'Post query');
}

export const WRITE_VIEWS = [
  {
    name: 'new-query-pending',
    path: ['New query'],
    async prepare(page) {
      await interceptWrites(page, ROUTE_HANDLER_BY_STATE.loading);
      await submitQuery(page);
      await expect(page.getByRole('textbox', { name: 'Your query' })).not.toBeEditable();
    },
    isPending: true,
  },
  {
    name: 'new-query-long-identifier',
    path: ['New query'],
    async prepare(page) {
      await submitQuery(page, `Patient 485 777 3456.\n${QUERY_BODY.repeat(30)}`);
      await expect(page.getByText('Remove patient identifiers').first()).toBeInViewport();
    },
  },
  {
    name: 'already-posted-sheet',
    path: ['New query'],
    async prepare(page) {
      await rejectWrites(page, 'id_conflict');
      await submitQuery(page);
      await waitForText(page, 'Post as new');
    },
  },
  {
    name: 'edit-conflict-sheet',
    path: [OWN_QUERY, 'Query options', 'Edit query'],
    async prepare(page) {
      await rejectWrites(page, 'version_conflict');
      await pressControls(page, 'Save changes');
      await waitForText(page, 'This was edited after you started');
    },
  },
  {
    name: 'query-edited-sheet',
    path: [COLLEAGUE_QUERY],
    async prepare(page) {
      await rejectWrites(page, 'version_conflict');
      await fillFields(page, { 'Your reply': 'Repeat the ABPI first.' });
      await pressControls(page, 'Send reply');
      await waitForText(page, 'The query has been edited');
    },
  },
  {
    name: 'unsaved-edit-sheet',
    path: [OWN_QUERY, 'Query options', 'Edit query'],
    async prepare(page) {
      await fillFields(page, { 'Your query': 'She is eating again. When would you restart it?' });
      await simulateQueryDeletion(page);
      await pressControls(page, 'Close');
      await waitForText(page, 'Your edit wasn’t saved');
    },
  },
  {
    name: 'edit-reply-accepted',
    login: 'member',
    path: [OWN_QUERY],
    async prepare(page) {
      await openReplyEditor(page);
      await fillFields(page, { 'Your reply': 'Wait for a repeat eGFR before restarting.' });
      await simulateAcceptance(page);
      await pressControls(page, 'Save changes');
      await waitForText(page, /^Add a notice$/);
    },
  },
  {
    name: 'progress-toast',
    path: [COLLEAGUE_QUERY],
    async prepare(page) {
      await interceptWrites(page, ROUTE_HANDLER_BY_STATE.loading);
      await pressControls(page, /^Follow/);
      await waitForText(page, 'Still working');
    },
    isPending: true,
  },
  {
    name: 'toast-above-sheet',
    path: [COLLEAGUE_QUERY],
    async prepare(page) {
      await interceptWrites(page, (route) => route.fulfill({ status: 500, json: {} }));
      await pressControls(page, /^Follow/, 'Query options', 'Report query');
      await waitForText(page, 'Send report');
      const toastBox = await page
        .getByText(/^Something went wrong/)
        .first()
        .boundingBox();
      const sheetBox = await page.getByRole('dialog', { name: 'Report query' }).boundingBox();
      expect(toastBox.y + toastBox.height).toBeLessThan(sheetBox.y);
    },
  },
];
