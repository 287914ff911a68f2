import { expect } from '@playwright/test';
import { createMember, createReports } from '../../../test/support/factories';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import { createThread, NOT_FOUND_TEXT, openQuery, removeReply } from '../posts';
import { expectFieldValues } from '../steps';

const NOTE = 'Day three is too late for a frail patient.';
const REPORT_FIELDS = { 'Note (optional)': NOTE };

export const WRITES = [
  {
    name: 'report a reply',
    route: /^POST \/reports$/,
    createData: async () => ({ ...(await createThread()), user: await createMember() }),
    async open(page) {
      await openQuery(page);
      await pressControls(page, 'Reply options');
    },
    async fill(page) {
      await pressControls(page, 'Report advice', 'Unsafe advice');
      await fillFields(page, REPORT_FIELDS);
    },
    submitName: 'Send report',
    offlineControlName: 'Report advice',
    expectSuccess: (page) => waitForText(page, 'Report sent'),
    countResults: () => countRows('reports WHERE note = $1', [NOTE]),
    conflicts: [
      {
        name: 'two other members report it',
        changeData: ({ reply }) => createReports(2, { targetType: 'reply', targetId: reply.id }),
        async expectOutcome(page, { reply }) {
          await waitForText(page, 'Report sent');
          await expect(page.getByText(reply.body)).toBeHidden();
        },
      },
      {
        name: 'a moderator removes it',
        changeData: removeReply,
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await expectFieldValues(page, REPORT_FIELDS);
        },
      },
    ],
  },
];
