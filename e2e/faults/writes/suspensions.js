import { expect } from '@playwright/test';
import { createMember, createModerator, suspendUser } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import {
  createAuditCounter,
  createNoDecisionAssertion,
  createOfflineAssertion,
  DELETED_TEXT,
  openModeration,
  sendAsOtherModerator,
} from '../moderationSteps';

const STATUS_CHANGE = {
  open: (page) => openModeration(page, 'Members', /^Amara Okafor/),
  expectOffline: createOfflineAssertion('Members'),
};

export const SUSPENSION = {
  ...STATUS_CHANGE,
  name: 'suspend a member',
  route: /^POST .*\/suspend$/,
  createData: async () => ({ user: await createModerator(), member: await createMember() }),
  async fill(page) {
    await pressControls(page, 'Suspend member');
    await fillFields(page, { Reason: 'The registration has lapsed.' });
  },
  submitName: 'Suspend',
  expectSuccess: (page) => waitForText(page, 'Amara Okafor is suspended'),
  countResults: createAuditCounter('user_suspended'),
  conflicts: [
    {
      name: 'another moderator suspends first',
      changeData: ({ member }) => suspendUser(member, 'Repeated advertising'),
      expectOutcome: createNoDecisionAssertion(
        'Already decided: this account was suspended with an earlier reason.',
        'Repeated advertising',
      ),
    },
    {
      name: 'the member deletes the account',
      changeData: ({ member }) => sendRequest(member, 'DELETE /me'),
      async expectOutcome(page, { member }) {
        await waitForText(page, DELETED_TEXT);
        await waitForText(page, 'This account has been deleted');
        await expect(page.getByText(member.email)).toBeHidden();
      },
    },
  ],
};

const REINSTATEMENT = {
  ...STATUS_CHANGE,
  name: 'reinstate a member',
  route: /^POST .*\/reinstate$/,
  async createData() {
    const data = await SUSPENSION.createData();
    await suspendUser(data.member);
    return data;
  },
  async fill(page) {
    await pressControls(page, 'Reinstate member');
    await fillFields(page, { Reason: 'The registration is restored.' });
  },
  submitName: 'Reinstate',
  expectSuccess: (page) => waitForText(page, 'Amara Okafor is reinstated'),
  countResults: createAuditCounter('user_reinstated'),
  conflicts: [
    {
      name: 'another moderator reinstates first',
      changeData: ({ member }) =>
        sendAsOtherModerator(`POST /moderation/users/${member.id}/reinstate`, {
          reason: 'Suspended in error.',
        }),
      expectOutcome: createNoDecisionAssertion(
        'Already decided: this account is verified.',
        'Suspend member',
      ),
    },
  ],
};

export const WRITES = [SUSPENSION, REINSTATEMENT];
