import { expect } from '@playwright/test';
import { createCategory, createMember, createModerator } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { getControl, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import { pressBlockedBack } from '../leaving';

const SUCCESS_TEXT = 'Your categories are saved';

export const WRITES = [
  {
    name: 'save Your categories',
    route: /^PUT \/me\/category-subscriptions$/,
    async createData() {
      await createCategory('Cardiology');
      return { user: await createMember(), category: await createCategory('Renal') };
    },
    open: (page) => pressControls(page, 'Choose categories'),
    fill: (page) => pressControls(page, 'Renal'),
    submitName: 'Save',
    leave: pressBlockedBack,
    expectSuccess: (page) => waitForText(page, SUCCESS_TEXT),
    countResults: () => countRows('category_subscriptions'),
    conflicts: [
      {
        name: 'a moderator deletes the category',
        changeData: async ({ category }) =>
          sendRequest(await createModerator(), `DELETE /categories/${category.id}`),
        async expectOutcome(page) {
          await waitForText(page, 'This choice is no longer available');
          await expect(getControl(page, 'Renal')).toBeHidden();
          await pressControls(page, 'Cardiology', 'Save');
          await waitForText(page, SUCCESS_TEXT);
        },
      },
      {
        name: 'another phone turns their pushes off',
        changeData: ({ user }) =>
          sendRequest(user, 'PATCH /me', { pushEnabled: { helpRequests: false } }),
        async expectOutcome(page, { user }) {
          await waitForText(page, SUCCESS_TEXT);
          expect((await sendRequest(user, 'GET /me')).pushEnabled.helpRequests).toBe(false);
        },
      },
    ],
  },
];
