import { expect } from '@playwright/test';
import { createApplicant, decideApplication } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, getControl, pressControls, waitForText } from '../../support/actions';
import { createMemberData, expectSignedIn, SUSPENSION_CONFLICT } from '../accountSteps';
import { countRows } from '../countRows';
import { pressBlockedBack } from '../leaving';

const REPLIES_SWITCH_NAME = /^My query gets a reply/;

export const PROFILE_EDIT = {
  name: 'edit the profile',
  route: /^PATCH \/me$/,
  createData: createMemberData,
  open: (page) => pressControls(page, 'Profile', 'Edit profile'),
  fill: (page) => fillFields(page, { Specialty: 'Frailty' }),
  submitName: 'Save changes',
  leave: pressBlockedBack,
  async expectSuccess(page) {
    await waitForText(page, 'Changes saved');
    await waitForText(page, 'Frailty');
  },
  countResults: () => countRows(`users WHERE specialty = 'Frailty'`),
  conflicts: [
    {
      name: 'another device changes the name',
      changeData: ({ user }) => sendRequest(user, 'PATCH /me', { name: 'Amara Reid' }),
      async expectOutcome(page) {
        await waitForText(page, 'Frailty');
        await waitForText(page, 'Amara Reid');
      },
    },
    SUSPENSION_CONFLICT,
  ],
};

export const PUSH_SETTING = {
  name: 'turn off a push setting',
  route: /^PATCH \/me$/,
  createData: createMemberData,
  open: (page) => pressControls(page, 'Profile'),
  submitName: REPLIES_SWITCH_NAME,
  leave: (page) => pressControls(page, 'Queries'),
  expectSuccess: (page) => expect(getControl(page, REPLIES_SWITCH_NAME)).not.toBeChecked(),
  async expectSuccessAfterLeaving(page) {
    await pressControls(page, 'Profile');
    await PUSH_SETTING.expectSuccess(page);
  },
  countResults: () => countRows('users WHERE NOT push_replies'),
  conflicts: [
    {
      name: 'another device turns off another setting',
      changeData: ({ user }) =>
        sendRequest(user, 'PATCH /me', { pushEnabled: { accepted: false } }),
      async expectOutcome(page) {
        await expect(getControl(page, 'My advice is accepted')).not.toBeChecked();
        await PUSH_SETTING.expectSuccess(page);
      },
    },
  ],
};

export const APPLICATION_EDIT = {
  name: 'edit an application',
  route: /^PUT \/me\/application$/,
  createData: async () => ({ user: await createApplicant() }),
  open: (page) => pressControls(page, 'Edit details'),
  fill: (page) => fillFields(page, { 'Registration number': '0765432' }),
  submitName: 'Resubmit',
  leave: pressBlockedBack,
  async expectSuccess(page) {
    await waitForText(page, 'Details sent for checking');
    await waitForText(page, 'Verification pending');
    await waitForText(page, 'GMC 0765432');
  },
  countResults: () => countRows(`users WHERE registration_number = '0765432'`),
  conflicts: [
    {
      name: 'a moderator approves the earlier details',
      changeData: ({ user }) => decideApplication(user, 'approve'),
      async expectOutcome(page) {
        await waitForText(page, 'verified with your earlier details, so your change wasn’t saved');
        await expectSignedIn(page);
      },
    },
    {
      name: 'a moderator rejects the earlier details',
      changeData: ({ user }) => decideApplication(user, 'reject', { reason: 'Number not found' }),
      expectOutcome: (page) => APPLICATION_EDIT.expectSuccess(page),
    },
  ],
};

export const WRITES = [PROFILE_EDIT, PUSH_SETTING, APPLICATION_EDIT];
