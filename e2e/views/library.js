import { addYears } from 'date-fns/addYears';
import { fillFields, pressControls, waitForText } from '../support/actions';
import { DETAIL_STATES, LIST_STATES, ROUTE_HANDLER_BY_STATE } from '../support/dataStates';
import { API_URL } from '../support/settings';

const ENTRY_TITLE = /^Warfarin and clarithromycin/;
const ENTRY_PATH = ['Data Bank', ENTRY_TITLE];
const HUB_ITEM_PATH = ['Learning Hub', /^Chronic heart failure/];

async function searchDataBank(page, { searchText, expectedText }) {
  await fillFields(page, { 'Search advice': searchText });
  await waitForText(page, expectedText);
}

export const LIBRARY_VIEWS = [
  { name: 'data-bank', path: ['Data Bank'], requestPath: /^\/databank$/, states: LIST_STATES },
  {
    name: 'data-bank-search',
    path: ['Data Bank'],
    prepare: (page) => searchDataBank(page, { searchText: 'clarith', expectedText: /^clarith$/ }),
  },
  {
    name: 'data-bank-suggestion',
    path: ['Data Bank'],
    prepare: (page) =>
      searchDataBank(page, { searchText: 'warfrin', expectedText: 'Did you mean' }),
  },
  {
    name: 'data-bank-related-advice',
    path: ['Data Bank'],
    prepare: (page) =>
      searchDataBank(page, { searchText: 'coumadin', expectedText: 'Related advice' }),
  },
  {
    name: 'data-bank-other-posts',
    path: ['Data Bank'],
    async prepare(page) {
      await searchDataBank(page, { searchText: 'heart failure', expectedText: 'See all' });
      await page.getByRole('button', { name: 'Ask a query' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'data-bank-no-matches',
    path: ['Data Bank'],
    prepare: (page) =>
      searchDataBank(page, { searchText: 'kuru', expectedText: 'No advice matches' }),
  },
  {
    name: 'data-bank-incomplete-search',
    path: ['Data Bank'],
    async prepare(page) {
      await page.route(`${API_URL}/databank/related`, ROUTE_HANDLER_BY_STATE.error);
      await searchDataBank(page, { searchText: 'warfarin', expectedText: 'Part of this search' });
    },
  },
  {
    name: 'data-bank-saved-search',
    path: ['Data Bank'],
    async prepare(page) {
      await page.waitForFunction(() =>
        localStorage.getItem('conferwell.cache.lists')?.includes('"newest"'),
      );
      await page.context().setOffline(true);
      await searchDataBank(page, { searchText: 'warfarin', expectedText: /^\d+ of \d+ entries$/ });
    },
  },
  { name: 'condition-search', path: [...ENTRY_PATH, /^Search for I48/] },
  { name: 'query-search-blank', path: ['Search queries'] },
  {
    name: 'query-search',
    path: ['Search queries'],
    async prepare(page) {
      await fillFields(page, { 'Search queries': 'coumadin' });
      await waitForText(page, /^warfarin$/i);
    },
  },
  {
    name: 'hub-search',
    path: ['Learning Hub', 'Search the Learning Hub'],
    async prepare(page) {
      await fillFields(page, { 'Search the Learning Hub': 'heart' });
      await waitForText(page, /^heart$/i);
    },
  },
  {
    name: 'entry-unavailable',
    path: ['Data Bank'],
    async prepare(page) {
      await waitForText(page, ENTRY_TITLE);
      // Other requests stay in flight, because the server still lists the entry.
      await page.route(`${API_URL}/**`, ROUTE_HANDLER_BY_STATE.loading);
      await page.route(`${API_URL}/databank/**`, ROUTE_HANDLER_BY_STATE.unavailable);
      await pressControls(page, ENTRY_TITLE);
      await waitForText(page, 'No longer available');
    },
  },
  {
    name: 'entry',
    path: ['Data Bank', /^Pain relief for a knee flare/],
    requestPath: /^\/databank\/./,
    states: DETAIL_STATES.filter((state) => state !== 'unavailable'),
  },
  {
    name: 'entry-old-advice',
    path: ['Data Bank'],
    async prepare(page) {
      await page.clock.setSystemTime(addYears(Date.now(), 3));
      await pressControls(page, ...ENTRY_PATH);
    },
  },
  { name: 'entry-menu', path: [...ENTRY_PATH, 'Entry options'] },
  { name: 'hide-entry-sheet', path: [...ENTRY_PATH, 'Entry options', 'Hide entry'] },
  {
    name: 'hub',
    path: ['Learning Hub'],
    requestPath: /^\/hub$/,
    states: [...LIST_STATES, 'former-member'],
  },
  {
    name: 'hub-item',
    path: HUB_ITEM_PATH,
    requestPath: /^\/hub\/./,
    states: ['offline', 'unavailable', 'longest-text', 'former-member'],
  },
  { name: 'browser', path: [...HUB_ITEM_PATH, /^Open link/] },
  { name: 'new-hub-item', path: ['Learning Hub', 'New item'] },
  { name: 'new-hub-item-invalid', path: ['Learning Hub', 'New item', 'Post item'] },
  { name: 'edit-hub-item', path: [...HUB_ITEM_PATH, 'Item options', 'Edit item'] },
  { name: 'delete-sheet', path: [...HUB_ITEM_PATH, 'Item options', 'Delete item'] },
  { name: 'bookmarks', path: ['Bookmarks'], requestPath: /^\/bookmarks$/, states: LIST_STATES },
  { name: 'bookmarks-data-bank', path: ['Bookmarks', 'Data Bank'] },
  { name: 'bookmarks-hub', path: ['Bookmarks', 'Learning Hub'] },
  { name: 'unavailable-bookmark-sheet', path: ['Bookmarks', 'Data Bank', /^No longer available/] },
  {
    name: 'bookmarks-undo',
    path: ['Bookmarks', 'Data Bank'],
    async prepare(page) {
      await page.route(`${API_URL}/bookmarks/**`, ROUTE_HANDLER_BY_STATE.loading);
      await pressControls(page, /^Remove bookmark/);
    },
  },
];
