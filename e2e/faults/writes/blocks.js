import {
  createMember,
  createPharmacist,
  createQuery,
  createReply,
} from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import { NOT_FOUND_TEXT, openQuery } from '../posts';

function deleteAuthor({ author }) {
  return sendRequest(author, 'DELETE /me');
}

function openBlockedMembers(page) {
  return pressControls(page, 'Profile', 'Security and privacy', /^Blocked members/);
}

const UNBLOCK_WRITE = {
  route: /^DELETE \/blocked-users\//,
  async createData() {
    const user = await createMember();
    const author = await createPharmacist();
    await sendRequest(user, `PUT /blocked-users/${author.id}`);
    return { user, author };
  },
  submitName: 'Unblock Ben Carter',
  expectSuccess: (page) => waitForText(page, 'Ben Carter is unblocked'),
  countResults: async () => 1 - (await countRows('blocks')),
};

export const WRITES = [
  {
    name: 'block a member',
    route: /^PUT \/blocked-users\//,
    async createData() {
      const author = await createPharmacist();
      await createQuery({ author });
      return { user: await createMember(), author };
    },
    async open(page) {
      await openQuery(page);
      await pressControls(page, 'Query options');
    },
    fill: (page) => pressControls(page, 'Block Ben Carter'),
    submitName: 'Block',
    offlineControlName: 'Block Ben Carter',
    expectSuccess: (page) => waitForText(page, 'Ben Carter is blocked'),
    countResults: () => countRows('blocks'),
    conflicts: [
      {
        name: 'they delete their account',
        changeData: deleteAuthor,
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await waitForText(page, 'Former member');
        },
      },
    ],
  },
  {
    ...UNBLOCK_WRITE,
    name: 'unblock from Blocked members',
    open: openBlockedMembers,
    conflicts: [
      {
        name: 'they delete their account',
        changeData: deleteAuthor,
        expectOutcome: (page) => waitForText(page, 'You haven’t blocked anyone'),
      },
    ],
  },
  {
    ...UNBLOCK_WRITE,
    name: 'unblock from a menu',
    async createData() {
      const data = await UNBLOCK_WRITE.createData();
      await createReply({ query: await createQuery(), author: data.author });
      return data;
    },
    async open(page) {
      await openQuery(page);
      await pressControls(page, 'Show', 'Reply options');
    },
  },
];
