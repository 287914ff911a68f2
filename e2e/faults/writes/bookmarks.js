import { expect } from '@playwright/test';
import {
  createBookmark,
  createEntry,
  createMember,
  createQuery,
  hideEntry,
  QUERY_TEXT,
} from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { getControl, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import { expectUnavailablePost, NOT_FOUND_TEXT, openEntry, removeQuery } from '../posts';

const OTHER_TITLE = 'Digoxin in renal impairment';
const REMOVAL_NAME = `Remove bookmark: ${QUERY_TEXT.title}`;
const OTHER_REMOVAL_NAME = `Remove bookmark: ${OTHER_TITLE}`;
const UNAVAILABLE_NAME = /^No longer available/;

/** Bookmarks `query`, and a second query that no write changes. */
async function createBookmarks() {
  const user = await createMember();
  const query = await createQuery();
  for (const target of [query, await createQuery({ title: OTHER_TITLE })]) {
    await createBookmark({ user, targetType: 'query', target });
  }
  return { user, query };
}

function openBookmarks(page) {
  return pressControls(page, 'Bookmarks');
}

function countBookmarks({ query }) {
  return countRows('bookmarks WHERE target_id = $1', [query.id]);
}

/** Returns the shared properties of a write on Bookmarks whose result `expectRows` asserts. */
function buildListWrite(expectRows) {
  return {
    createData: createBookmarks,
    open: openBookmarks,
    offlineControlName: OTHER_REMOVAL_NAME,
    expectSuccess: expectRows,
    async expectSuccessAfterLeaving(page) {
      await openBookmarks(page);
      await expect(getControl(page, OTHER_REMOVAL_NAME)).toBeVisible();
      await expectRows(page);
    },
  };
}

/** A removal is optimistic, so its row has gone before the response. */
function buildRemoval(rowName) {
  const expectNoRow = (page) => expect(getControl(page, rowName)).toBeHidden();
  return {
    ...buildListWrite(expectNoRow),
    route: /^DELETE \/bookmarks\//,
    async expectProgress(page) {
      await waitForText(page, 'Bookmark removed');
      await expectNoRow(page);
    },
    countResults: async (data) => 1 - (await countBookmarks(data)),
  };
}

export const WRITES = [
  {
    name: 'bookmark an entry',
    route: /^POST \/bookmarks$/,
    createData: async () => ({ user: await createMember(), entry: await createEntry() }),
    open: openEntry,
    submitName: 'Bookmark',
    // The saved cache holds the optimistic update until the next read.
    offlineControlName: 'Remove bookmark',
    expectSuccess: (page) => expect(getControl(page, 'Remove bookmark')).toBeVisible(),
    async expectSuccessAfterLeaving(page) {
      await openEntry(page);
      await expect(getControl(page, 'Remove bookmark')).toBeVisible();
    },
    countResults: () => countRows('bookmarks'),
    conflicts: [
      {
        name: 'a moderator hides it',
        changeData: ({ entry }) => hideEntry(entry),
        expectOutcome: expectUnavailablePost,
      },
    ],
  },
  {
    ...buildRemoval(REMOVAL_NAME),
    name: 'remove a bookmark',
    submitName: REMOVAL_NAME,
    conflicts: [
      {
        name: 'another phone removes it',
        changeData: ({ user, query }) => sendRequest(user, `DELETE /bookmarks/query/${query.id}`),
        async expectOutcome(page, _data, network) {
          await network.waitForIdle();
          await waitForText(page, 'Bookmark removed');
          await expect(getControl(page, REMOVAL_NAME)).toBeHidden();
        },
      },
    ],
  },
  {
    ...buildRemoval(UNAVAILABLE_NAME),
    name: 'remove an unavailable bookmark',
    async createData() {
      const data = await createBookmarks();
      await removeQuery(data);
      return data;
    },
    fill: (page) => pressControls(page, UNAVAILABLE_NAME),
    submitName: 'Remove bookmark',
  },
  {
    ...buildListWrite((page) => expect(getControl(page, REMOVAL_NAME)).toBeVisible()),
    name: 'undo the removal of a bookmark',
    route: /^POST \/bookmarks$/,
    async fill(page, data) {
      await pressControls(page, REMOVAL_NAME);
      await expect.poll(() => countBookmarks(data)).toBe(0);
    },
    submitName: 'Undo',
    countResults: countBookmarks,
    conflicts: [
      {
        name: 'a moderator removes its query',
        changeData: removeQuery,
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await expect(getControl(page, REMOVAL_NAME)).toBeHidden();
        },
      },
    ],
  },
];
