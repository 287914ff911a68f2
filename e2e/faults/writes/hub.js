import { createHubItem, createMember } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import {
  EDITED_TEXT,
  expectUnavailablePost,
  expectUnsavedEdit,
  NOT_FOUND_TEXT,
  openHubItem,
  OTHER_PHONE_TEXT,
  overwriteConflictingEdit,
  removeHubItem,
} from '../posts';

const NEW_FIELDS = {
  Title: 'Chronic heart failure in adults',
  Summary: 'Covers diagnosis, treatment and monitoring.',
};
const EDITED_FIELDS = { Summary: EDITED_TEXT };

async function createOwnHubItem() {
  const user = await createMember();
  return { user, hubItem: await createHubItem({ author: user }) };
}

export const WRITES = [
  {
    name: 'post a hub item',
    route: /^POST \/hub$/,
    createData: async () => ({ user: await createMember() }),
    open: (page) => pressControls(page, 'Learning Hub', 'New item'),
    async fill(page) {
      await fillFields(page, NEW_FIELDS);
      await pressControls(page, 'Guideline', 'Therapeutic area', 'Cardiology');
    },
    submitName: 'Post item',
    expectSuccess: (page) => waitForText(page, 'Item posted'),
    countResults: () => countRows('hub_items'),
    draft: NEW_FIELDS,
  },
  {
    name: 'edit a hub item',
    route: /^PATCH \/hub\//,
    createData: createOwnHubItem,
    async open(page, data) {
      await openHubItem(page, data);
      await pressControls(page, 'Item options', 'Edit item');
    },
    fill: (page) => fillFields(page, EDITED_FIELDS),
    submitName: 'Save changes',
    expectSuccess: (page) => waitForText(page, 'Changes saved'),
    countResults: () => countRows('hub_items WHERE summary = $1 AND version = 2', [EDITED_TEXT]),
    draft: EDITED_FIELDS,
    conflicts: [
      {
        name: 'another phone edits it',
        changeData: ({ user, hubItem }) =>
          sendRequest(user, `PATCH /hub/${hubItem.id}`, { summary: OTHER_PHONE_TEXT }),
        async expectOutcome(page) {
          await overwriteConflictingEdit(page);
          await waitForText(page, 'Changes saved');
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeHubItem,
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await expectUnsavedEdit(page, EDITED_FIELDS, 'The post is no longer available');
        },
      },
    ],
  },
  {
    name: 'delete a hub item',
    route: /^DELETE \/hub\//,
    createData: createOwnHubItem,
    async open(page, data) {
      await openHubItem(page, data);
      await pressControls(page, 'Item options');
    },
    fill: (page) => pressControls(page, 'Delete item'),
    submitName: 'Delete item',
    expectSuccess: (page) => waitForText(page, 'Item deleted'),
    countResults: async () => 1 - (await countRows('hub_items')),
    conflicts: [
      {
        name: 'a moderator removes it',
        changeData: removeHubItem,
        expectOutcome: expectUnavailablePost,
      },
    ],
  },
];
