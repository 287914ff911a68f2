import { fillFields, pressControls, waitForText } from '../support/actions';
import { API_URL } from '../support/settings';

const CORRECTED_ENTRY_PATH = ['Data Bank', /^Starting gabapentin/];
const NOTICE_FORM_PATH = [...CORRECTED_ENTRY_PATH, /^Add a notice/];

async function openThreadBySearch(page, titlePrefix) {
  await pressControls(page, 'Search queries');
  await fillFields(page, { 'Search queries': titlePrefix });
  await pressControls(page, new RegExp(`^${titlePrefix}`));
}

function openWithdrawnThread(page) {
  return openThreadBySearch(page, 'Nitrofurantoin');
}

/** Marks every reply as edited by an author who is not verified. */
async function addReplyWarnings(route) {
  const response = await route.fetch();
  const page = await response.json();
  const items = page.items.map((reply) => ({
    ...reply,
    editedAt: reply.createdAt,
    author: { ...reply.author, isVerified: false },
  }));
  await route.fulfill({ response, json: { ...page, items } });
}

export const NOTICE_VIEWS = [
  { name: 'notice-entry', login: 'member', path: CORRECTED_ENTRY_PATH, states: ['offline'] },
  {
    name: 'notice-entry-withdrawn',
    login: 'member',
    async prepare(page) {
      await openWithdrawnThread(page);
      await pressControls(page, /^Open in the Data Bank/);
    },
  },
  {
    name: 'notice-entry-superseded',
    path: ['Data Bank', 'Respiratory', /^Which test comes first/],
  },
  { name: 'notice-thread', path: [...CORRECTED_ENTRY_PATH, /^Open source query/] },
  { name: 'notice-thread-withdrawn', login: 'member', prepare: openWithdrawnThread },
  {
    name: 'hidden-entry-thread',
    login: 'member',
    prepare: (page) => openThreadBySearch(page, 'Salbutamol'),
  },
  {
    name: 'notice-search-result',
    path: ['Data Bank'],
    async prepare(page) {
      await fillFields(page, { 'Search advice': 'gabapentin' });
      await waitForText(page, /^gabapentin$/);
    },
  },
  {
    name: 'notice-related-advice',
    path: ['New query'],
    async prepare(page) {
      await fillFields(page, { Title: 'Gabapentin in CKD' });
      await waitForText(page, /^Correction:/);
    },
  },
  {
    name: 'notice-form',
    login: 'member',
    path: NOTICE_FORM_PATH,
    prepare: (page) =>
      fillFields(page, { 'What should colleagues know?': 'Take it on alternate nights at first.' }),
    states: ['offline'],
  },
  { name: 'notice-form-invalid', login: 'member', path: [...NOTICE_FORM_PATH, 'Add notice'] },
  {
    name: 'notice-erase-sheet',
    path: [...CORRECTED_ENTRY_PATH, 'Notice options', 'Erase notice'],
  },
  {
    name: 'accept-sheet-warnings',
    async prepare(page) {
      await page.route(`${API_URL}/queries/*/replies`, addReplyWarnings);
      await pressControls(page, /^Restarting an SGLT2/, 'Accept');
    },
  },
];
