import { fillFields, pressControls, waitForText } from '../support/actions';
import {
  DETAIL_STATES,
  LIST_STATES,
  ROUTE_HANDLER_BY_STATE,
  simulateQueryDeletion,
} from '../support/dataStates';
import { API_URL } from '../support/settings';

export const OWN_QUERY = /^Restarting an SGLT2 inhibitor/;
export const COLLEAGUE_QUERY = /^Compression for a venous ulcer/;

async function submitQuery(page, { title, body }) {
  await fillFields(page, { Title: title, 'Your query': body });
  await pressControls(page, 'Category', 'Dermatology', 'Post query');
}

/** Opens the reply of the `member` login to OWN_QUERY for editing. */
export async function openReplyEditor(page) {
  await waitForText(page, 'sick day rules');
  await page.getByRole('button', { name: 'Reply options' }).last().click();
  await pressControls(page, 'Edit reply');
}

export const QUERY_VIEWS = [
  { name: 'queries', requestPath: /^\/queries$/, states: LIST_STATES },
  {
    name: 'queries-no-matches',
    path: ['Mine', 'Status', 'Unanswered'],
    prepare: (page) => waitForText(page, 'Clear filters'),
  },
  {
    name: 'queries-refresh-failed',
    async prepare(page) {
      await waitForText(page, COLLEAGUE_QUERY);
      await pressControls(page, 'Mine');
      await page.route(`${API_URL}/queries*`, (route) => route.fulfill({ status: 500, json: {} }));
      await pressControls(page, 'Mine');
      await waitForText(page, 'Couldn’t refresh');
    },
  },
  {
    name: 'queries-saved',
    async prepare(page) {
      await waitForText(page, OWN_QUERY);
      await page.context().setOffline(true);
      await pressControls(page, 'Mine');
      await waitForText(page, 'Saved on this phone');
    },
  },
  {
    name: 'query-saved-advice',
    path: ['Data Bank'],
    async prepare(page) {
      await page.route(`${API_URL}/queries/**`, ROUTE_HANDLER_BY_STATE.error);
      await page
        .getByRole('button', { name: /Accepted/ })
        .first()
        .click();
      await pressControls(page, /^Open source query/);
      await waitForText(page, 'Saved on this phone');
    },
  },
  { name: 'category-filter-sheet', path: ['Category'] },
  { name: 'query', path: [OWN_QUERY], requestPath: /^\/queries\/./, states: DETAIL_STATES },
  { name: 'query-unanswered', path: [/^Afternoon hyperglycaemia/] },
  { name: 'query-resolved', path: ['Mine', /^Warfarin and clarithromycin/] },
  {
    name: 'query-long-reply',
    path: [COLLEAGUE_QUERY],
    prepare: (page) =>
      fillFields(page, { 'Your reply': 'Repeat the ABPI first.\n'.repeat(15).trim() }),
  },
  { name: 'query-invalid-reply', path: [COLLEAGUE_QUERY, 'Send reply'] },
  {
    name: 'query-unsent-reply',
    path: [COLLEAGUE_QUERY],
    async prepare(page) {
      await fillFields(page, {
        'Your reply': 'I would repeat the ABPI before starting compression.',
      });
      await simulateQueryDeletion(page);
      await pressControls(page, 'Send reply');
      await waitForText(page, 'Your reply wasn’t sent');
    },
  },
  { name: 'accept-sheet', path: [OWN_QUERY, 'Accept'] },
  { name: 'query-menu', path: [COLLEAGUE_QUERY, 'Query options'] },
  { name: 'report-sheet', path: [COLLEAGUE_QUERY, 'Query options', 'Report query'] },
  {
    name: 'report-sheet-invalid',
    path: [COLLEAGUE_QUERY, 'Query options', 'Report query', 'Send report'],
  },
  { name: 'block-sheet', path: [COLLEAGUE_QUERY, 'Query options', /^Block/] },
  { name: 'edit-query', path: [OWN_QUERY, 'Query options', 'Edit query'] },
  { name: 'edit-reply', login: 'member', path: [OWN_QUERY], prepare: openReplyEditor },
  {
    name: 'new-query',
    path: ['New query'],
    requestPath: /^\/categories$/,
    states: ['error', 'offline'],
  },
  { name: 'new-query-invalid', path: ['New query', 'Post query'] },
  {
    name: 'new-query-related-advice',
    path: ['New query'],
    async prepare(page) {
      await fillFields(page, {
        'Your query':
          'Stable INR for a year, allergic to penicillin. Which antibiotic would you choose?',
        Title: 'Macrolide for a patient on warfarin',
      });
      await waitForText(page, 'Related advice in the Data Bank');
    },
  },
  {
    name: 'new-query-identifier',
    path: ['New query'],
    async prepare(page) {
      await submitQuery(page, {
        title: 'Widespread rash on allopurinol',
        body: 'Patient 485 777 3456 has a widespread rash three days after starting allopurinol.',
      });
      await waitForText(page, 'Remove patient identifiers');
    },
  },
  {
    name: 'new-query-lost-symbol',
    path: ['New query'],
    async prepare(page) {
      await submitQuery(page, {
        title: 'Levothyroxine in frailty',
        body: 'The guideline says to start 25 \uF06Dg daily when the TSH stays \uF0B3 10.',
      });
      await waitForText(page, 'Retype the missing symbol');
    },
  },
  {
    name: 'identifier-review-sheet',
    path: ['New query'],
    async prepare(page) {
      await submitQuery(page, {
        title: 'Widespread rash on allopurinol',
        body: 'Discussed with Mr Patel. Mrs Hargreaves, of LS1 4AP, has a rash on allopurinol.',
      });
      await waitForText(page, 'Could this identify a patient?');
    },
  },
  {
    name: 'condition-sheet',
    path: ['New query', 'Add a condition'],
    async prepare(page) {
      await fillFields(page, { 'Search conditions': 'diab' });
      await waitForText(page, 'Type 2 diabetes');
    },
  },
  {
    name: 'condition-already-added',
    path: ['New query', 'Add a condition'],
    async prepare(page) {
      await fillFields(page, { 'Search conditions': 'type 2 diab' });
      await pressControls(page, /Type 2 diabetes/, 'Add a condition');
      await fillFields(page, { 'Search conditions': 'type 2 diab' });
      await waitForText(page, 'Already added');
    },
  },
  {
    name: 'discard-sheet',
    path: ['New query'],
    async prepare(page) {
      await fillFields(page, { 'Your query': 'An unfinished query' });
      await pressControls(page, 'Discard draft');
    },
  },
];
