import {
  buildRegistration,
  createApplicant,
  createMember,
  createModerator,
  decideApplication,
  suspendUser,
} from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import {
  CHANGED_TEXT,
  createAuditCounter,
  createNoDecisionAssertion,
  createOfflineAssertion,
  DELETED_TEXT,
  openModeration,
  sendAsOtherModerator,
} from '../moderationSteps';
import { expectFieldValues } from '../steps';

const REASON_FIELDS = { Reason: 'The register has no such number.' };
const EMPTY_QUEUE_TEXT = 'No one is waiting';

function editApplication({ applicant }) {
  const { email, password, disclaimerAccepted, ...application } = buildRegistration({
    registrationNumber: '0765432',
  });
  return sendRequest(applicant, 'PUT /me/application', application);
}

function rejectApplication({ applicant }) {
  return decideApplication(applicant, 'reject', { reason: 'The name differs.' });
}

const APPLICANT_DECISION = {
  createData: async () => ({ user: await createModerator(), applicant: await createApplicant() }),
  open: (page) => openModeration(page, /^Pending applicants/),
  expectOffline: createOfflineAssertion(),
};

const APPROVAL = {
  ...APPLICANT_DECISION,
  name: 'approve an applicant',
  route: /^POST .*\/approve$/,
  fill: (page) => pressControls(page, 'Approve'),
  submitName: 'Approve Amara Okafor',
  expectSuccess: (page) => waitForText(page, 'Amara Okafor is now verified'),
  countResults: createAuditCounter('applicant_approved'),
  conflicts: [
    {
      name: 'another moderator rejects first',
      changeData: rejectApplication,
      expectOutcome: createNoDecisionAssertion(
        'Already decided: this application was rejected.',
        EMPTY_QUEUE_TEXT,
      ),
    },
    {
      name: 'the applicant edits the number',
      changeData: editApplication,
      expectOutcome: createNoDecisionAssertion(CHANGED_TEXT, '0765432'),
    },
    {
      name: 'the applicant deletes the account',
      changeData: ({ applicant }) => sendRequest(applicant, 'DELETE /me'),
      expectOutcome: createNoDecisionAssertion(DELETED_TEXT, EMPTY_QUEUE_TEXT),
    },
    {
      name: 'another account is verified with the number',
      changeData: ({ applicant: { registrationNumber } }) => createMember({ registrationNumber }),
      expectOutcome: createNoDecisionAssertion('already holds this registration number'),
    },
  ],
};

export const REJECTION = {
  ...APPLICANT_DECISION,
  name: 'reject an applicant',
  route: /^POST .*\/reject$/,
  async fill(page) {
    await pressControls(page, 'Reject');
    await fillFields(page, REASON_FIELDS);
  },
  submitName: 'Reject application',
  expectSuccess: (page) => waitForText(page, 'Amara Okafor’s application was rejected'),
  countResults: createAuditCounter('applicant_rejected'),
  conflicts: [
    {
      name: 'another moderator approves first',
      changeData: ({ applicant }) => decideApplication(applicant, 'approve'),
      expectOutcome: createNoDecisionAssertion(
        'Already decided: this account is verified.',
        EMPTY_QUEUE_TEXT,
      ),
    },
    {
      name: 'another moderator rejects first',
      changeData: rejectApplication,
      expectOutcome: createNoDecisionAssertion('rejected with an earlier reason', EMPTY_QUEUE_TEXT),
    },
    {
      name: 'the applicant edits the number',
      changeData: editApplication,
      async expectOutcome(page, data) {
        await createNoDecisionAssertion(CHANGED_TEXT, '0765432')(page, data);
        await pressControls(page, 'Reject', 'My last reason');
        await expectFieldValues(page, REASON_FIELDS);
      },
    },
  ],
};

const REGISTRATION_CONFIRMATION = {
  name: 'confirm a registration',
  route: /^POST .*\/confirm-registration$/,
  async createData() {
    const member = await createMember();
    await sendRequest(member, 'PATCH /me', { name: 'Amara Reid' });
    return { user: await createModerator(), member };
  },
  open: (page) => openModeration(page, /^Registration checks/),
  fill: (page) => pressControls(page, 'Confirm'),
  submitName: 'Confirm registration',
  expectOffline: createOfflineAssertion(),
  expectSuccess: (page) => waitForText(page, 'Amara Reid’s registration is confirmed'),
  countResults: createAuditCounter('registration_confirmed'),
  conflicts: [
    {
      name: 'the member changes the name again',
      changeData: ({ member }) => sendRequest(member, 'PATCH /me', { name: 'Amara Stone' }),
      expectOutcome: createNoDecisionAssertion(CHANGED_TEXT, 'Amara Stone'),
    },
    {
      name: 'another moderator confirms first',
      changeData: ({ member }) =>
        sendAsOtherModerator(`POST /moderation/users/${member.id}/confirm-registration`, {
          name: 'Amara Reid',
        }),
      expectOutcome: createNoDecisionAssertion('registration is confirmed', 'No checks are due'),
    },
    {
      name: 'another moderator suspends the member',
      changeData: ({ member }) => suspendUser(member),
      expectOutcome: createNoDecisionAssertion(
        'Already decided: this account was suspended.',
        'No checks are due',
      ),
    },
  ],
};

export const WRITES = [APPROVAL, REJECTION, REGISTRATION_CONFIRMATION];
