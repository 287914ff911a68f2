import { expect } from '@playwright/test';
import { acceptReply, createMember } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, getControl, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import {
  createThread,
  EDITED_TEXT,
  expectUnsavedEdit,
  NOT_FOUND_TEXT,
  openEntry,
  openQuery,
  OTHER_PHONE_TEXT,
  overwriteConflictingEdit,
  removeQuery,
  removeReply,
  RESOLVED_TEXT,
} from '../posts';

const NEW_BODY = 'Doxycycline interacts less, if it covers the infection.';
const NEW_FIELDS = { 'Your reply': NEW_BODY };
const EDITED_FIELDS = { 'Your reply': EDITED_TEXT };
const ENDORSEMENT_TEXT = '1 doctor agrees';

async function createReaderData() {
  return { ...(await createThread()), user: await createMember() };
}

async function createAdviserData() {
  const thread = await createThread();
  return { ...thread, user: thread.adviser };
}

function editReply({ adviser, reply }) {
  return sendRequest(adviser, `PATCH /replies/${reply.id}`, { body: OTHER_PHONE_TEXT });
}

async function expectUnsentReply(page, reasonText) {
  await waitForText(page, 'Your reply wasn’t sent');
  await waitForText(page, `${reasonText}, so it takes no new replies.`);
  await waitForText(page, NEW_BODY);
}

async function expectUnavailableReply(page, { reply }) {
  await waitForText(page, NOT_FOUND_TEXT);
  await expect(page.getByText(reply.body)).toBeHidden();
}

async function expectNoEndorsement(page) {
  await expect(getControl(page, 'Agree')).not.toBeChecked();
  await expect(page.getByText(ENDORSEMENT_TEXT)).toBeHidden();
}

export const WRITES = [
  {
    name: 'send a reply',
    route: /^POST \/queries\/.+\/replies$/,
    createData: createReaderData,
    open: openQuery,
    fill: (page) => fillFields(page, NEW_FIELDS),
    submitName: 'Send reply',
    expectSuccess: (page) => waitForText(page, 'Reply posted'),
    countResults: () => countRows('replies WHERE body = $1', [NEW_BODY]),
    draft: NEW_FIELDS,
    conflicts: [
      {
        name: 'the asker edits the query',
        changeData: ({ queryAuthor, query }) =>
          sendRequest(queryAuthor, `PATCH /queries/${query.id}`, { body: EDITED_TEXT }),
        async expectOutcome(page) {
          const sheet = page.getByRole('dialog', { name: 'The query has been edited' });
          await expect(sheet).toContainText(EDITED_TEXT);
          expect(await countRows('replies WHERE body = $1', [NEW_BODY])).toBe(0);
          await pressControls(page, 'Send it unchanged');
          await waitForText(page, 'Reply posted');
        },
      },
      {
        name: 'the asker resolves the query',
        changeData: acceptReply,
        expectOutcome: (page) => expectUnsentReply(page, 'This query has been resolved'),
      },
      {
        name: 'a moderator removes the query',
        changeData: removeQuery,
        expectOutcome: (page) => expectUnsentReply(page, 'This query is no longer available'),
      },
    ],
  },
  {
    name: 'edit a reply',
    route: /^PATCH \/replies\//,
    createData: createAdviserData,
    async open(page) {
      await openQuery(page);
      await pressControls(page, 'Reply options', 'Edit reply');
    },
    fill: (page) => fillFields(page, EDITED_FIELDS),
    submitName: 'Save changes',
    expectSuccess: (page) => waitForText(page, 'Changes saved'),
    countResults: () => countRows('replies WHERE body = $1 AND version = 2', [EDITED_TEXT]),
    draft: EDITED_FIELDS,
    conflicts: [
      {
        name: 'another phone edits it',
        changeData: editReply,
        async expectOutcome(page) {
          await overwriteConflictingEdit(page);
          await waitForText(page, 'Changes saved');
        },
      },
      {
        name: 'the asker accepts it',
        changeData: acceptReply,
        async expectOutcome(page) {
          await waitForText(page, 'Your reply was accepted without this edit');
          await pressControls(page, 'Add a notice');
          await expect(
            page.getByRole('textbox', { name: 'What should colleagues know?' }),
          ).toHaveValue(EDITED_TEXT);
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeReply,
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await expectUnsavedEdit(page, EDITED_FIELDS, 'The post is no longer available');
        },
      },
    ],
  },
  {
    name: 'delete a reply',
    route: /^DELETE \/replies\//,
    createData: createAdviserData,
    async open(page) {
      await openQuery(page);
      await pressControls(page, 'Reply options');
    },
    fill: (page) => pressControls(page, 'Delete reply'),
    submitName: 'Delete reply',
    expectSuccess: (page) => waitForText(page, 'Reply deleted'),
    countResults: async () => 1 - (await countRows('replies')),
    conflicts: [
      {
        name: 'the asker accepts it',
        changeData: acceptReply,
        async expectOutcome(page) {
          await waitForText(page, RESOLVED_TEXT);
          await waitForText(page, 'Accepted advice');
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeReply,
        expectOutcome: expectUnavailableReply,
      },
    ],
  },
  {
    name: 'agree with a reply',
    route: /^PUT \/replies\/.+\/endorsement$/,
    createData: createReaderData,
    open: openQuery,
    submitName: 'Agree',
    expectSuccess: (page) => waitForText(page, ENDORSEMENT_TEXT),
    async expectSuccessAfterLeaving(page) {
      await pressControls(page, 'Queries');
      await openQuery(page);
      await waitForText(page, ENDORSEMENT_TEXT);
    },
    countResults: () => countRows('endorsements'),
    conflicts: [
      {
        name: 'its author edits it',
        changeData: editReply,
        async expectOutcome(page) {
          await waitForText(page, 'This changed while you were reading it');
          await waitForText(page, OTHER_PHONE_TEXT);
          await expectNoEndorsement(page);
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeReply,
        expectOutcome: expectUnavailableReply,
      },
    ],
  },
  {
    name: 'stop agreeing with an entry',
    route: /^DELETE \/replies\/.+\/endorsement$/,
    async createData() {
      const data = await createReaderData();
      await acceptReply(data);
      await sendRequest(data.user, `PUT /replies/${data.reply.id}/endorsement`, {
        replyVersion: 1,
      });
      return data;
    },
    open: openEntry,
    submitName: 'Agree',
    expectSuccess: expectNoEndorsement,
    async expectSuccessAfterLeaving(page) {
      await openEntry(page);
      await expectNoEndorsement(page);
    },
    countResults: async () => 1 - (await countRows('endorsements')),
    conflicts: [
      {
        name: 'a moderator removes its advice',
        changeData: removeReply,
        expectOutcome: (page) => waitForText(page, /^No longer available$/),
      },
    ],
  },
];
