import { expect } from '@playwright/test';
import {
  createModerator,
  createPharmacist,
  createQuery,
  createReply,
  QUERY_TEXT,
  removeContent,
  REPLY_BODY,
} from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { pressControls, waitForText } from '../../support/actions';
import {
  CHANGED_TEXT,
  createAuditCounter,
  createNoDecisionAssertion,
  createOfflineAssertion,
  DELETED_TEXT,
  openModeration,
  sendAsOtherModerator,
} from '../moderationSteps';

const EDITED_BODY = 'Check the INR on day five instead.';

async function createReplyData() {
  const author = await createPharmacist();
  const reply = await createReply({ query: await createQuery(), author });
  return { user: await createModerator(), author, reply };
}

function removeReply({ reply }) {
  return removeContent({ targetType: 'reply', targetId: reply.id });
}

async function expectReplyAbsent(page, toastText) {
  await waitForText(page, toastText);
  await expect(page.getByText(REPLY_BODY)).toBeHidden();
}

export const WRITES = [
  {
    name: 'remove a post from its menu',
    route: /^POST .*\/remove$/,
    createData: createReplyData,
    open: (page) => pressControls(page, new RegExp(`^${QUERY_TEXT.title}`), 'Reply options'),
    fill: (page) => pressControls(page, 'Remove reply', 'Unsafe advice'),
    submitName: 'Remove',
    offlineControlName: 'Remove reply',
    expectSuccess: (page) => expectReplyAbsent(page, /^Removed$/),
    countResults: createAuditCounter('content_removed'),
    conflicts: [
      {
        name: 'the author edits the post',
        changeData: ({ author, reply }) =>
          sendRequest(author, `PATCH /replies/${reply.id}`, { body: EDITED_BODY }),
        expectOutcome: createNoDecisionAssertion(CHANGED_TEXT, EDITED_BODY),
      },
      {
        name: 'the author deletes the post',
        changeData: ({ author, reply }) => sendRequest(author, `DELETE /replies/${reply.id}`),
        expectOutcome: (page) => expectReplyAbsent(page, DELETED_TEXT),
      },
      {
        name: 'another moderator removes the post',
        changeData: removeReply,
        expectOutcome: (page) => expectReplyAbsent(page, /^Removed$/),
      },
    ],
  },
  {
    name: 'erase a removed post',
    route: /^POST .*\/remove$/,
    async createData() {
      const data = await createReplyData();
      await removeReply(data);
      return data;
    },
    open: (page) => openModeration(page, 'Audit log'),
    fill: (page) => pressControls(page, 'Erase text'),
    submitName: 'Erase for good',
    expectOffline: createOfflineAssertion('Audit log'),
    expectSuccess: (page) => waitForText(page, 'Text erased'),
    countResults: createAuditCounter('content_erased'),
    conflicts: [
      {
        name: 'another moderator erases the post',
        changeData: ({ reply }) =>
          sendAsOtherModerator(`POST /moderation/reports/reply/${reply.id}/remove`, {
            eraseText: true,
          }),
        expectOutcome: createNoDecisionAssertion('Text erased', 'Post removed and erased'),
      },
    ],
  },
];
