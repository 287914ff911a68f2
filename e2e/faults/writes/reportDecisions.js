import {
  createModerator,
  createPharmacist,
  createQuery,
  createReply,
  createReport,
} from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { pressControls, waitForText } from '../../support/actions';
import {
  CHANGED_TEXT,
  createAuditCounter,
  createNoDecisionAssertion,
  createOfflineAssertion,
  openModeration,
  sendAsOtherModerator,
} from '../moderationSteps';

const EDITED_BODY = 'Check the INR on day five instead.';
const EMPTY_QUEUE_TEXT = 'No open reports';

function reportReply({ reply }) {
  return createReport({ targetType: 'reply', targetId: reply.id });
}

function decideAsOtherModerator({ reply }, decision) {
  return sendAsOtherModerator(`POST /moderation/reports/reply/${reply.id}/${decision}`, {});
}

const REPORT_DECISION = {
  async createData() {
    const author = await createPharmacist();
    const reply = await createReply({ query: await createQuery(), author });
    await reportReply({ reply });
    return { user: await createModerator(), author, reply };
  },
  open: (page) => openModeration(page, /^Reports/),
  expectOffline: createOfflineAssertion(),
};

const EDIT_CONFLICT = {
  name: 'the author edits the post',
  changeData: ({ author, reply }) =>
    sendRequest(author, `PATCH /replies/${reply.id}`, { body: EDITED_BODY }),
  expectOutcome: createNoDecisionAssertion(CHANGED_TEXT, EDITED_BODY),
};

export const WRITES = [
  {
    ...REPORT_DECISION,
    name: 'dismiss reports',
    route: /^POST .*\/dismiss$/,
    fill: (page) => waitForText(page, '1 report'),
    submitName: 'Dismiss',
    expectSuccess: (page) => waitForText(page, 'Report dismissed'),
    countResults: createAuditCounter('reports_dismissed'),
    conflicts: [
      EDIT_CONFLICT,
      {
        name: 'another member reports the post',
        changeData: reportReply,
        expectOutcome: createNoDecisionAssertion(CHANGED_TEXT, '2 reports'),
      },
      {
        name: 'another moderator removes the post',
        changeData: (data) => decideAsOtherModerator(data, 'remove'),
        expectOutcome: createNoDecisionAssertion(
          'Already decided: the post was removed.',
          EMPTY_QUEUE_TEXT,
        ),
      },
    ],
  },
  {
    ...REPORT_DECISION,
    name: 'remove a post from the Reports queue',
    route: /^POST .*\/remove$/,
    fill: (page) => pressControls(page, 'Remove reply'),
    submitName: 'Remove',
    expectSuccess: (page) => waitForText(page, /^Removed$/),
    countResults: createAuditCounter('content_removed'),
    conflicts: [
      EDIT_CONFLICT,
      {
        name: 'the author deletes the post',
        changeData: ({ author, reply }) => sendRequest(author, `DELETE /replies/${reply.id}`),
        expectOutcome: createNoDecisionAssertion(CHANGED_TEXT, 'Deleted by its author'),
      },
      {
        name: 'another moderator dismisses the reports',
        changeData: (data) => decideAsOtherModerator(data, 'dismiss'),
        expectOutcome: createNoDecisionAssertion(
          'Already decided: the reports were dismissed, so the post wasn’t removed.',
          EMPTY_QUEUE_TEXT,
        ),
      },
    ],
  },
];
