import { expect } from '@playwright/test';
import {
  createCategory,
  createEntry,
  createModerator,
  createReports,
  hideEntry,
  QUERY_TEXT,
  removeContent,
  REPLY_BODY,
} from '../../../test/support/factories';
import { pressControls, waitForText } from '../../support/actions';
import {
  createAuditCounter,
  createNoDecisionAssertion,
  createOfflineAssertion,
  openModeration,
  sendAsOtherModerator,
} from '../moderationSteps';

const NOTICE_BODY = 'Current guidance is to check on day five.';
const NOT_FOUND_TEXT = 'This is no longer available.';
const HIDING_REPORT_COUNT = 3;

async function createEntryData() {
  return { user: await createModerator(), entry: await createEntry() };
}

function openEntry(page, menuName) {
  return pressControls(page, 'Data Bank', new RegExp(`^${QUERY_TEXT.title}`), menuName);
}

function removeAdvice({ entry }) {
  return removeContent({ targetType: 'reply', targetId: entry.replyId });
}

function hideAdviceByReports({ entry }) {
  return createReports(HIDING_REPORT_COUNT, { targetType: 'reply', targetId: entry.replyId });
}

async function expectEntryUnavailable(page, outcomeText) {
  await waitForText(page, outcomeText);
  await waitForText(page, /^No longer available$/);
  await expect(page.getByText(REPLY_BODY)).toHaveCount(0);
}

const ENTRY_HIDING = {
  name: 'hide an entry',
  route: /^PATCH \/databank\//,
  createData: createEntryData,
  open: (page) => openEntry(page, 'Entry options'),
  fill: (page) => pressControls(page, 'Hide entry'),
  submitName: 'Hide entry',
  async expectSuccess(page) {
    await waitForText(page, 'Entry hidden');
    await expect(page.getByText(REPLY_BODY)).toHaveCount(0);
  },
  countResults: createAuditCounter('entry_hidden'),
  conflicts: [
    {
      name: 'another moderator hides it',
      changeData: ({ entry }) => hideEntry(entry),
      expectOutcome: createNoDecisionAssertion('Entry hidden', 'No advice yet'),
    },
    {
      name: 'another moderator removes its advice',
      changeData: removeAdvice,
      expectOutcome: (page) => expectEntryUnavailable(page, NOT_FOUND_TEXT),
    },
  ],
};

const ENTRY_UNHIDING = {
  name: 'unhide an entry',
  route: /^PATCH \/databank\//,
  async createData() {
    const data = await createEntryData();
    await hideEntry(data.entry);
    return data;
  },
  open: (page) => openModeration(page, 'Hidden entries'),
  fill: (page) => waitForText(page, REPLY_BODY),
  submitName: 'Unhide',
  expectOffline: createOfflineAssertion('Hidden entries'),
  expectSuccess: (page) => waitForText(page, 'Entry is back in the Data Bank'),
  countResults: createAuditCounter('entry_unhidden'),
  conflicts: [
    {
      name: 'another moderator removes its advice',
      changeData: removeAdvice,
      expectOutcome: createNoDecisionAssertion(NOT_FOUND_TEXT, 'Nothing is hidden'),
    },
    {
      name: 'reports hide its advice',
      changeData: hideAdviceByReports,
      expectOutcome: (page) =>
        waitForText(page, 'members can’t see it until its reports are dismissed'),
    },
  ],
};

const ENTRY_CATEGORY_CHANGE = {
  name: 'change an entry’s category',
  route: /^PATCH \/databank\//,
  createData: async () => ({
    ...(await createEntryData()),
    category: await createCategory('Renal'),
  }),
  open: (page) => openEntry(page, 'Entry options'),
  fill: (page) => pressControls(page, 'Change category'),
  submitName: 'Renal',
  offlineControlName: 'Change category',
  expectSuccess: (page) => waitForText(page, 'Category changed'),
  countResults: createAuditCounter('entry_category_changed'),
  conflicts: [
    {
      name: 'another moderator deletes the category',
      changeData: ({ category }) => sendAsOtherModerator(`DELETE /categories/${category.id}`),
      expectOutcome: createNoDecisionAssertion('This changed while you were reading it.'),
    },
    {
      name: 'reports hide its advice',
      changeData: hideAdviceByReports,
      expectOutcome: (page) => expectEntryUnavailable(page, 'Category changed'),
    },
  ],
};

const NOTICE_ERASURE = {
  name: 'erase a notice',
  route: /^DELETE \/notices\//,
  async createData() {
    const data = await createEntryData();
    const fields = { kind: 'correction', body: NOTICE_BODY };
    const notice = await sendAsOtherModerator(`POST /databank/${data.entry.id}/notices`, fields);
    return { ...data, notice };
  },
  open: (page) => openEntry(page, 'Notice options'),
  fill: (page) => pressControls(page, 'Erase notice'),
  submitName: 'Erase notice',
  async expectSuccess(page) {
    await waitForText(page, 'Notice erased');
    await expect(page.getByText(NOTICE_BODY)).toHaveCount(0);
  },
  countResults: createAuditCounter('notice_erased'),
  conflicts: [
    {
      name: 'another moderator erases it',
      changeData: ({ notice }) => sendAsOtherModerator(`DELETE /notices/${notice.id}`),
      expectOutcome: (page) => NOTICE_ERASURE.expectSuccess(page),
    },
    {
      name: 'another moderator withdraws the advice',
      changeData: ({ entry }) =>
        sendAsOtherModerator(`POST /databank/${entry.id}/notices`, {
          kind: 'withdrawn',
          body: 'Use another antibiotic instead.',
        }),
      async expectOutcome(page) {
        await NOTICE_ERASURE.expectSuccess(page);
        await waitForText(page, 'Use another antibiotic instead.');
      },
    },
  ],
};

export const WRITES = [ENTRY_HIDING, ENTRY_UNHIDING, ENTRY_CATEGORY_CHANGE, NOTICE_ERASURE];
