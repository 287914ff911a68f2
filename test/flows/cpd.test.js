import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { toCalendarDate } from '../../utils/calendarDates';
import { device, launchAppAs, restartApp } from '../support/device';
import {
  createEntry,
  createHubItem,
  createMember,
  createQuery,
  createReply,
  eraseContent,
  suspendUser,
} from '../support/factories';
import { openEntry, openHubItem, openQuery } from '../support/flows';
import {
  restartInAirplaneMode,
  setAirplaneMode,
  waitForSocket,
  waitUntilIdle,
} from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectNoText,
  expectText,
  openTab,
  pressButton,
  pressButtons,
  selectRadio,
  typeText,
  waitUntil,
} from '../support/screen';
import { waitUntilErased, waitUntilStored } from '../support/storage';
import { sendRequest } from '../support/workerServer';
import { pressWithHeldResponse, pressWithLostResponse } from '../support/writes';

const TITLE = 'Wound care study day';
const LEARNING = 'When to ask for toe pressures.';
const LEARNING_LABEL = 'What did you learn?';

let nurse;

beforeEach(async () => {
  nurse = await createMember({
    profession: 'nurse',
    regulator: 'nmc',
    registrationNumber: '99Z0001E',
  });
});

function createRecord(fields, user = nurse) {
  return sendRequest(user, 'POST /cpd-records', {
    title: TITLE,
    activityDate: toCalendarDate(new Date()),
    durationMinutes: 90,
    isParticipatory: true,
    learning: LEARNING,
    ...fields,
  });
}

async function listRecords() {
  return (await sendRequest(nurse, 'GET /cpd-records')).items;
}

async function openLog() {
  await openTab('Profile');
  await pressButton('CPD log');
}

async function launchLog(user = nurse) {
  await launchAppAs(user);
  await openLog();
}

async function fillRecord() {
  await typeText('Minutes', '30');
  await typeText(LEARNING_LABEL, LEARNING);
}

async function fillNewRecord() {
  await launchLog();
  await pressButton('Add to CPD log');
  await typeText('Activity', TITLE);
  await fillRecord();
}

async function expectSharedPdf() {
  const { sharePdfFile } = device.services.shareService;
  await waitUntil(() => expect(sharePdfFile).toHaveBeenCalledTimes(1));
  const [{ content }] = sharePdfFile.mock.lastCall;
  expect(String.fromCharCode(...content.slice(0, 4))).toBe('%PDF');
}

describe('the form', () => {
  test('a query prefills the title, and participation for a member who replied', async () => {
    const query = await createQuery();
    await createReply({ query, author: nurse });
    await launchAppAs(nurse);
    await openQuery(query);

    await pressButtons('Query options', 'Add to CPD log');

    await expectInputValue('Activity', query.title);
    await expectControl('switch', 'Participatory', { checked: true });
  });

  test('an entry prefills no participation for a reader', async () => {
    const entry = await createEntry();
    await launchAppAs(nurse);
    await openEntry(entry);

    await pressButton('Add to CPD log');
    await waitUntilIdle();

    await expectControl('switch', 'Participatory', { checked: false });
  });

  test('saves the picker’s local date', async () => {
    await fillNewRecord();
    await pressButton(/^Date, /);

    fireEvent(await screen.findByLabelText('Date picker'), 'valueChange', {}, new Date(2020, 5, 1));
    if (Platform.OS === 'ios') {
      await pressButton('Done');
    }
    await pressButton('Save record');

    await expectText('Saved. Change your log’s date range to see it.');
    expect(await listRecords()).toMatchObject([{ activityDate: '2020-06-01' }]);
  });

  test('rejects 1,441 minutes', async () => {
    await fillNewRecord();
    await typeText('Minutes', '1441');

    await pressButton('Save record');

    await expectText('Enter 1 to 1,440 whole minutes');
  });

  test('a changed retry after a lost response updates the same record', async () => {
    await fillNewRecord();
    await pressWithLostResponse('Save record');
    await typeText('Minutes', '45');

    await pressButton('Save record');

    await expectText('Saved to your CPD log');
    expect(await listRecords()).toMatchObject([{ durationMinutes: 45 }]);
  });

  test('erasing a post deletes only its title from a draft', async () => {
    const hubItem = await createHubItem();
    await launchAppAs(nurse);
    await openHubItem(hubItem);
    await pressButton('Add to CPD log');
    await fillRecord();
    await waitUntilStored(LEARNING);
    await restartApp();
    await waitForSocket();

    await eraseContent({ targetType: 'hub', targetId: hubItem.id });

    await waitUntilErased(hubItem.title);
    await openLog();
    await pressButton('Add to CPD log');
    await expectInputValue(LEARNING_LABEL, LEARNING);
  });
});

describe('the log', () => {
  describe('a saved suggestion', () => {
    beforeEach(async () => {
      await createEntry({ adviser: nurse });
      await launchLog();
      await pressButton(/Your advice was accepted/);
      await fillRecord();
      await pressButton('Save record');
    });

    test('counts towards the NMC hours', async () => {
      await expectText('0.5 of 35 hours');
      await expectText('0.5 of 20 hours');
    });

    test('is no longer suggested', async () => {
      await expectControl('button', /^Date range/);
      await expectNoControl('button', /Your advice was accepted/);
    });
  });

  test('shows no target for another regulator', async () => {
    const doctor = await createMember();
    await createRecord({}, doctor);
    await launchLog(doctor);

    await pressButton(/^Date range/);
    await selectRadio('The last 3 years');
    await pressButton('Show records');

    await expectText('Recorded');
    await expectNoText(/of 35 hours/);
  });

  test('opens offline with the chosen range after a restart', async () => {
    await createRecord({ activityDate: '2020-06-01' });
    await launchLog();
    await pressButton(/^Date range/);
    await selectRadio('All records');
    await pressButton('Show records');
    await waitUntilStored(TITLE);

    await restartInAirplaneMode();
    await openLog();

    await expectText('June 2020');
    await pressButton(TITLE);
    await expectInputValue(LEARNING_LABEL, LEARNING);
  });

  test('an edit changes the totals even if the refetch fails', async () => {
    await createRecord();
    await launchLog();
    await pressButton(TITLE);
    await typeText('Minutes', '120');
    const releaseResponse = await pressWithHeldResponse('Save record', /^PATCH \/cpd-records/);
    device.network.rejectRequests(/^GET \/cpd-records/);

    releaseResponse();

    await expectText('2 of 35 hours');
  });

  test('deletes a record after confirmation', async () => {
    await createRecord();
    await launchLog();

    await pressButtons(TITLE, 'Delete record', 'Delete record');

    await expectText('No records in these dates');
  });

  test('a title that was erased while offline is deleted from storage without opening the log', async () => {
    const hubItem = await createHubItem();
    await createRecord({ targetType: 'hub', targetId: hubItem.id, title: hubItem.title });
    await launchLog();
    await waitUntilStored(LEARNING);
    await restartInAirplaneMode();
    await eraseContent({ targetType: 'hub', targetId: hubItem.id });

    await setAirplaneMode(false);

    await waitUntilErased(hubItem.title);
    await openLog();
    await expectText('Title removed');
  });
});

describe('the export', () => {
  test('shares the PDF from the log', async () => {
    await createRecord();
    await launchLog();

    await pressButton('Export');

    await expectSharedPdf();
  });

  test('is available when status is suspended', async () => {
    await suspendUser(nurse);
    await launchAppAs({ ...nurse, status: 'suspended' });

    await pressButtons('Export my CPD log', 'Export PDF');

    await expectSharedPdf();
  });

  test('explains range_too_large when opened from the account deletion sheet', async () => {
    await launchAppAs(nurse);
    await openTab('Profile');
    device.network.rejectRequests(/cpd-records\/export/, { status: 400, code: 'range_too_large' });

    await pressButtons('Delete account', 'Export my CPD log first', 'Export PDF');

    await expectText(/^One PDF holds up to 1,000 records/);
  });
});
