import { expect } from '@playwright/test';
import { createHubItem, createMember } from '../../../test/support/factories';
import { sendRequest } from '../../../test/support/workerServer';
import { toCalendarDate } from '../../../utils/calendarDates';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';
import { openNotificationsFromPush } from '../leaving';
import {
  EDITED_TEXT,
  expectUnsavedEdit,
  NOT_FOUND_TEXT,
  openHubItem,
  OTHER_PHONE_TEXT,
  overwriteConflictingEdit,
  removeHubItem,
} from '../posts';
import { expectFieldValues } from '../steps';

const NEW_FIELDS = { Minutes: '30', 'What did you learn?': 'Score the bleeding risk with ORBIT.' };
const EDITED_FIELDS = { 'What did you learn?': EDITED_TEXT };
const SUCCESS_TEXT = 'Saved to your CPD log';

async function createRecordData() {
  const user = await createMember();
  const record = await sendRequest(user, 'POST /cpd-records', {
    title: 'Anticoagulation update',
    activityDate: toCalendarDate(new Date()),
    durationMinutes: 45,
    isParticipatory: false,
    learning: 'Macrolides raise the INR within days.',
  });
  return { user, record };
}

function openLog(page) {
  return pressControls(page, 'Profile', 'CPD log');
}

async function openRecord(page, { record }) {
  await openLog(page);
  await pressControls(page, new RegExp(`^${record.title}`));
}

function deleteRecord({ user, record }) {
  return sendRequest(user, `DELETE /cpd-records/${record.id}`);
}

/** The preview downloads a file that a phone would share. */
function recordDownloads(page, { fileNames }) {
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
}

const EXPORT_WRITE = {
  route: /^GET \/cpd-records\/export$/,
  createData: async () => ({ ...(await createRecordData()), fileNames: [] }),
  failureTitle: 'Your export didn’t finish',
  expectSuccess: (_page, { fileNames }) => expect.poll(() => fileNames.join()).toMatch(/\.pdf$/),
  countResults: ({ fileNames }) => fileNames.length,
};

export const WRITES = [
  {
    name: 'add a CPD record',
    route: /^POST \/cpd-records$/,
    createData: async () => ({ user: await createMember(), hubItem: await createHubItem() }),
    async open(page, data) {
      await openHubItem(page, data);
      await pressControls(page, 'Add to CPD log');
    },
    fill: (page) => fillFields(page, NEW_FIELDS),
    submitName: 'Save record',
    expectSuccess: (page) => waitForText(page, SUCCESS_TEXT),
    countResults: () => countRows('cpd_records'),
    draft: NEW_FIELDS,
    conflicts: [
      {
        name: 'a moderator removes its post',
        changeData: removeHubItem,
        async expectOutcome(page) {
          await waitForText(page, 'this record will stand alone');
          await expectFieldValues(page, { ...NEW_FIELDS, Activity: '' });
          await fillFields(page, { Activity: 'Reading on bleeding risk' });
          await pressControls(page, 'Save record');
          await waitForText(page, SUCCESS_TEXT);
        },
      },
    ],
  },
  {
    name: 'edit a CPD record',
    route: /^PATCH \/cpd-records\//,
    createData: createRecordData,
    open: openRecord,
    fill: (page) => fillFields(page, EDITED_FIELDS),
    submitName: 'Save record',
    expectSuccess: (page) => waitForText(page, SUCCESS_TEXT),
    countResults: () => countRows('cpd_records WHERE learning = $1', [EDITED_TEXT]),
    draft: EDITED_FIELDS,
    conflicts: [
      {
        name: 'another phone edits it',
        changeData: ({ user, record }) =>
          sendRequest(user, `PATCH /cpd-records/${record.id}`, {
            durationMinutes: 50,
            benefit: OTHER_PHONE_TEXT,
          }),
        async expectOutcome(page) {
          await expect(page.getByRole('dialog')).toContainText('50 min');
          expect(await countRows('cpd_records WHERE benefit = $1', [OTHER_PHONE_TEXT])).toBe(1);
          await overwriteConflictingEdit(page);
          await waitForText(page, SUCCESS_TEXT);
        },
      },
      {
        name: 'another phone deletes it',
        changeData: deleteRecord,
        async expectOutcome(page) {
          await waitForText(page, NOT_FOUND_TEXT);
          await expectUnsavedEdit(page, EDITED_FIELDS, 'This record has been deleted');
        },
      },
    ],
  },
  {
    name: 'delete a CPD record',
    route: /^DELETE \/cpd-records\//,
    createData: createRecordData,
    open: openRecord,
    fill: (page) => pressControls(page, 'Delete record'),
    submitName: 'Delete record',
    expectSuccess: (page) => waitForText(page, 'Record deleted'),
    countResults: async () => 1 - (await countRows('cpd_records')),
    conflicts: [
      {
        name: 'another phone deletes it',
        changeData: deleteRecord,
        async expectOutcome(page) {
          await waitForText(page, 'Record deleted');
          await waitForText(page, 'No records in these dates');
        },
      },
    ],
  },
  {
    ...EXPORT_WRITE,
    name: 'export the CPD log',
    open: openLog,
    fill: recordDownloads,
    submitName: 'Export',
  },
  {
    ...EXPORT_WRITE,
    name: 'export the CPD log from Delete account',
    open: (page) => pressControls(page, 'Profile'),
    async fill(page, data) {
      recordDownloads(page, data);
      await pressControls(page, 'Delete account', /^Export my CPD log/);
    },
    submitName: 'Export PDF',
    offlineControlName: 'Delete account',
    leave: openNotificationsFromPush,
  },
];
