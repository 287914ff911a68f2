import { expect } from '@playwright/test';
import { sendRequest } from '../../../test/support/workerServer';
import { getControl, pressControls } from '../../support/actions';
import { countRows } from '../countRows';
import { createThread } from '../posts';

async function expectNoUnreadRows(page) {
  await expect(getControl(page, 'Mark all read')).toBeHidden();
  await expect(getControl(page, /Unread/)).toBeHidden();
}

export const WRITES = [
  {
    name: 'mark all notifications read',
    route: /^POST \/notifications\/read-all$/,
    createData: async () => ({ user: (await createThread()).queryAuthor }),
    open: (page) => pressControls(page, 'Notifications, 1 unread'),
    submitName: 'Mark all read',
    expectSuccess: expectNoUnreadRows,
    expectSuccessAfterLeaving: (page) => expect(getControl(page, 'Notifications')).toBeVisible(),
    countResults: () => countRows('notifications WHERE read'),
    conflicts: [
      {
        name: 'another phone marks them read',
        changeData: ({ user }) => sendRequest(user, 'POST /notifications/read-all'),
        expectOutcome: expectNoUnreadRows,
      },
    ],
  },
];
