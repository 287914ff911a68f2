import { acceptReply, createModerator, hideEntry } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import { createThread, NOT_FOUND_TEXT, openEntry } from '../posts';
import { expectFieldValues } from '../steps';

const NOTICE_BODY = 'Check the INR on day two, and not on day three.';
const NOTICE_FIELDS = { 'What should colleagues know?': NOTICE_BODY };
const WITHDRAWAL = { kind: 'withdrawn', body: 'Avoid this combination altogether.' };

export const WRITES = [
  {
    name: 'add a notice',
    route: /^POST \/databank\/.+\/notices$/,
    async createData() {
      const thread = await createThread();
      await acceptReply(thread);
      return { ...thread, user: thread.adviser };
    },
    async open(page) {
      await openEntry(page);
      await pressControls(page, /^Add a notice/);
    },
    fill: (page) => fillFields(page, NOTICE_FIELDS),
    submitName: 'Add notice',
    expectSuccess: (page) => waitForText(page, 'Notice added'),
    countResults: () => countRows('notices'),
    draft: NOTICE_FIELDS,
    conflicts: [
      {
        name: 'a moderator withdraws the advice',
        changeData: async ({ query }) =>
          sendRequest(await createModerator(), `POST /databank/${query.id}/notices`, WITHDRAWAL),
        async expectOutcome(page) {
          await waitForText(page, 'Withdrawn by a moderator');
          await waitForText(page, 'Corrected by the adviser');
        },
      },
      {
        name: 'a moderator hides the entry',
        changeData: ({ query }) => hideEntry(query),
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await expectFieldValues(page, NOTICE_FIELDS);
        },
      },
    ],
  },
];
