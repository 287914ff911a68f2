import { json } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { createMember, createQuery } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { pressControls, waitForText } from '../../support/actions';
import {
  createSession,
  expectSignedOut,
  openSecurity,
  PASSWORD_CHANGE_CONFLICT,
  pressBack,
} from '../accountSteps';
import { countRows } from '../countRows';

async function openQueryFromPush(page, { query }) {
  await page.evaluate((data) => globalThis.fakePushService.emitPush({ isTapped: true, data }), {
    targetType: 'query',
    targetId: query.id,
  });
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function expectAccountDeleted(page) {
  await waitForText(page, 'Your account has been deleted');
  await expectSignedOut(page);
}

export const ACCOUNT_DELETION = {
  name: 'delete the account',
  route: /^DELETE \/me$/,
  async createData() {
    const user = await createMember();
    return { user, query: await createQuery({ author: user }) };
  },
  open: (page) => pressControls(page, 'Profile'),
  fill: (page) => pressControls(page, 'Delete account'),
  submitName: 'Delete my account',
  offlineControlName: 'Delete account',
  leave: openQueryFromPush,
  expectSuccess: expectAccountDeleted,
  countResults: () => countRows('queries WHERE author_id IS NULL'),
  conflicts: [
    {
      name: 'another device deletes it',
      changeData: async ({ user }) => sendRequest(await createSession(user), 'DELETE /me'),
      expectOutcome: expectAccountDeleted,
    },
    PASSWORD_CHANGE_CONFLICT,
  ],
};

export const DATA_EXPORT = {
  name: 'export the account’s data',
  route: /^GET \/me\/export$/,
  createData: async () => ({ user: await createMember(), downloads: [] }),
  async open(page, { downloads }) {
    page.on('download', (download) => downloads.push(download));
    await openSecurity(page);
  },
  submitName: /^Export my data/,
  leave: pressBack,
  failureTitle: 'Your export didn’t finish',
  async expectSuccess(_page, { user, downloads }) {
    await expect.poll(() => downloads.length).toBeGreaterThan(0);
    const accountExport = await json(await downloads[0].createReadStream());
    expect(accountExport.user.id).toBe(user.id);
  },
  countResults: async ({ downloads }) => downloads.length,
};

export const WRITES = [
  {
    name: 'sign out other devices',
    route: /^POST \/auth\/logout-others$/,
    async createData() {
      const user = await createMember();
      return { user, otherSession: await createSession(user) };
    },
    open: (page) => openSecurity(page),
    fill: (page) => pressControls(page, /^Sign out other devices/),
    submitName: 'Sign them out',
    offlineControlName: /^Sign out other devices/,
    expectSuccess: (page) => waitForText(page, 'Your other devices are signed out'),
    countResults: () => countRows('sessions'),
    conflicts: [
      {
        name: 'another device signs this one out first',
        changeData: ({ otherSession }) => sendRequest(otherSession, 'POST /auth/logout-others'),
        async expectOutcome(page) {
          await waitForText(page, 'Your session has ended');
          await expectSignedOut(page);
        },
      },
    ],
  },
  DATA_EXPORT,
  ACCOUNT_DELETION,
];
