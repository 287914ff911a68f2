import { expect } from '@playwright/test';
import {
  acceptReply,
  createCategory,
  createMember,
  createQuery,
  createReply,
  QUERY_TEXT,
} from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, getControl, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import {
  createThread,
  EDITED_TEXT,
  expectUnavailablePost,
  expectUnsavedEdit,
  NOT_FOUND_TEXT,
  openQuery,
  OTHER_PHONE_TEXT,
  overwriteConflictingEdit,
  removeQuery,
  removeReply,
  RESOLVED_TEXT,
} from '../posts';
import { expectFieldValues } from '../steps';

const NEW_FIELDS = { Title: QUERY_TEXT.title, 'Your query': QUERY_TEXT.body };
const EDITED_FIELDS = { 'Your query': EDITED_TEXT };

async function createOwnQuery() {
  const user = await createMember();
  return { user, query: await createQuery({ author: user }) };
}

async function acceptNewReply({ user, query }) {
  await acceptReply({ reply: await createReply({ query }), queryAuthor: user });
}

export const WRITES = [
  {
    name: 'post a query',
    route: /^POST \/queries$/,
    createData: async () => ({ user: await createMember() }),
    open: (page) => pressControls(page, 'New query'),
    fill: (page) => fillFields(page, NEW_FIELDS),
    submitName: 'Post query',
    expectSuccess: (page) => waitForText(page, 'Query posted'),
    countResults: () => countRows('queries'),
    draft: NEW_FIELDS,
    conflicts: [
      {
        name: 'a moderator adds the first category',
        changeData: () => createCategory('Renal'),
        async expectOutcome(page) {
          await waitForText(page, 'Some of these details can’t be saved');
          await expectFieldValues(page, NEW_FIELDS);
          await pressControls(page, 'Category', 'Renal', 'Post query');
          await waitForText(page, 'Query posted');
        },
      },
    ],
  },
  {
    name: 'edit a query',
    route: /^PATCH \/queries\//,
    createData: createOwnQuery,
    async open(page) {
      await openQuery(page);
      await pressControls(page, 'Query options', 'Edit query');
    },
    fill: (page) => fillFields(page, EDITED_FIELDS),
    submitName: 'Save changes',
    expectSuccess: (page) => waitForText(page, 'Changes saved'),
    countResults: () => countRows('queries WHERE body = $1 AND version = 2', [EDITED_TEXT]),
    draft: EDITED_FIELDS,
    conflicts: [
      {
        name: 'another phone edits it',
        changeData: ({ user, query }) =>
          sendRequest(user, `PATCH /queries/${query.id}`, { body: OTHER_PHONE_TEXT }),
        async expectOutcome(page) {
          await overwriteConflictingEdit(page);
          await waitForText(page, 'Changes saved');
        },
      },
      {
        name: 'another phone resolves it',
        changeData: acceptNewReply,
        async expectOutcome(page) {
          await waitForText(page, RESOLVED_TEXT);
          await expectUnsavedEdit(page, EDITED_FIELDS, 'The query has been resolved');
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeQuery,
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await expectUnsavedEdit(page, EDITED_FIELDS, 'The post is no longer available');
          await getControl(page, 'Close').click({ position: { x: 200, y: 100 } });
          await pressControls(page, 'Keep it');
          await expect(page.getByRole('dialog', { name: 'Your edit wasn’t saved' })).toContainText(
            EDITED_TEXT,
          );
        },
      },
    ],
  },
  {
    name: 'delete a query',
    route: /^DELETE \/queries\//,
    createData: createOwnQuery,
    async open(page) {
      await openQuery(page);
      await pressControls(page, 'Query options');
    },
    fill: (page) => pressControls(page, 'Delete query'),
    submitName: 'Delete query',
    expectSuccess: (page) => waitForText(page, 'Query deleted'),
    countResults: async () => 1 - (await countRows('queries')),
    conflicts: [
      {
        name: 'another member replies',
        changeData: ({ query }) => createReply({ query }),
        async expectOutcome(page) {
          await waitForText(page, 'This query has a reply or is under review');
          await waitForText(page, /^1 reply$/);
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeQuery,
        expectOutcome: expectUnavailablePost,
      },
    ],
  },
  {
    name: 'accept a reply',
    route: /^POST \/queries\/.+\/accept$/,
    async createData() {
      const thread = await createThread();
      return { ...thread, user: thread.queryAuthor };
    },
    open: openQuery,
    fill: (page) => pressControls(page, 'Accept'),
    submitName: 'Accept advice',
    offlineControlName: 'Accept',
    expectSuccess: (page) => waitForText(page, 'Advice accepted and added to the Data Bank'),
    countResults: () => countRows("notifications WHERE kind = 'accepted'"),
    conflicts: [
      {
        name: 'its author edits it',
        changeData: ({ adviser, reply }) =>
          sendRequest(adviser, `PATCH /replies/${reply.id}`, { body: EDITED_TEXT }),
        async expectOutcome(page) {
          await expect(page.getByRole('dialog')).toContainText(EDITED_TEXT);
          expect(await countRows('data_bank_entries')).toBe(0);
          await pressControls(page, 'Accept the edited advice');
          await waitForText(page, 'Advice accepted');
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeReply,
        async expectOutcome(page) {
          await expect(page.getByRole('dialog', { name: 'No longer available' })).toBeVisible();
          expect(await countRows('data_bank_entries')).toBe(0);
        },
      },
      {
        name: 'another phone accepts another reply',
        changeData: acceptNewReply,
        async expectOutcome(page) {
          await waitForText(page, RESOLVED_TEXT);
          await waitForText(page, 'Resolved, and closed to new replies');
        },
      },
    ],
  },
  {
    name: 'follow a query',
    route: /^PUT \/queries\/.+\/subscription$/,
    createData: async () => ({ user: await createMember(), query: await createQuery() }),
    open: openQuery,
    submitName: 'Follow',
    expectSuccess: (page) => waitForText(page, 'You’ll be notified of new replies'),
    countResults: ({ user }) => countRows('subscriptions WHERE user_id = $1', [user.id]),
    conflicts: [
      {
        name: 'a moderator removes it',
        changeData: removeQuery,
        expectOutcome: expectUnavailablePost,
      },
    ],
  },
];
