import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { showToast } from '../../store/toastStore';
import { device, launchAppAs } from '../support/device';
import { pressAndroidBackButton, tapPush } from '../support/deviceEvents';
import { createMember, createQuery, QUERY_TEXT } from '../support/factories';
import { openQuery } from '../support/flows';
import { waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectNoControl,
  expectNoText,
  expectText,
  pressButton,
  selectRadio,
  typeText,
} from '../support/screen';
import { tapButton } from '../support/taps';
import { pressWithHeldResponse } from '../support/writes';

let member;

beforeEach(async () => {
  member = await createMember();
});

async function openQueryMenu(queryFields) {
  const query = await createQuery(queryFields);
  await launchAppAs(member);
  await openQuery(query);
  await pressButton('Query options');
}

test('a menu closes when a push opens another query', async () => {
  const otherQuery = await createQuery({
    title: 'Digoxin in renal impairment',
    body: 'Is 125 micrograms too much at an eGFR of 28?',
  });
  await openQueryMenu({ author: member });
  await expectText('Delete query');

  tapPush({ targetType: 'query', targetId: otherQuery.id });

  await expectText(otherQuery.body);
  await expectNoControl('button', 'Delete query');
});

describe('after a tap that opens a confirmation', () => {
  beforeEach(async () => {
    await openQueryMenu({ author: member });
    await tapButton('Delete query', { pageX: 200, pageY: 700 });
    await expectText('Delete this query?');
  });

  test('a second tap near it does not confirm', async () => {
    await tapButton('Delete query', { pageX: 210, pageY: 690 });

    await waitUntilIdle();
    expect(device.network.listRequests(/^DELETE/)).toEqual([]);
  });

  test('a tap elsewhere confirms at once', async () => {
    await tapButton('Delete query', { pageX: 200, pageY: 640 });

    await expectText('Query deleted');
  });
});

test('a tap on a toast dismisses it and leaves the sheet open', async () => {
  await openQueryMenu({ author: member });
  await pressButton('Delete query');
  showToast('Report dismissed');
  await expectText('Report dismissed');

  fireEvent.press(screen.getByText('Report dismissed'));

  await expectNoText('Report dismissed');
  await expectText('Delete this query?');
});

test('Cancel closes a form sheet', async () => {
  await openQueryMenu();
  await pressButton('Report query');
  await expectText('Send report');

  await pressButton('Cancel');

  await expectNoControl('button', 'Send report');
});

test('Cancel asks before it closes a form sheet with typed text', async () => {
  await openQueryMenu();
  await pressButton('Report query');
  await typeText('Note (optional)', 'The dose is wrong');

  await pressButton('Cancel');

  await expectText('Discard what you’ve typed?');
});

describe('a form sheet with typed text, when a push opens another screen', () => {
  async function openNotificationsFromPush() {
    tapPush({ targetType: 'notifications' });
    await expectControl('heading', 'Notifications');
  }

  beforeEach(async () => {
    await openQueryMenu();
    await pressButton('Report query');
    await selectRadio('Unsafe advice');
    await typeText('Note (optional)', 'The dose is wrong');
  });

  test('it reopens with its text after Back', async () => {
    await openNotificationsFromPush();

    await pressButton('Back');

    await expectInputValue('Note (optional)', 'The dose is wrong');
  });

  test('it stays closed when its request has succeeded', async () => {
    const releaseResponse = await pressWithHeldResponse('Send report', /^POST \/reports/);
    await openNotificationsFromPush();
    releaseResponse();
    await waitUntilIdle();

    await pressButton('Back');

    await waitUntilIdle();
    await expectControl('button', 'Query options');
  });
});

if (Platform.OS === 'android') {
  describe('Android’s back button', () => {
    beforeEach(() => openQueryMenu());

    test('it closes a sheet and stays on the screen', async () => {
      pressAndroidBackButton();

      await expectText(QUERY_TEXT.body);
    });

    test('it leaves the screen when no sheet is open', async () => {
      pressAndroidBackButton();
      await expectNoControl('button', 'Report query');

      pressAndroidBackButton();

      await expectControl('tab', 'Queries');
    });

    test('it asks before it closes a sheet with typed text', async () => {
      await pressButton('Report query');
      await typeText('Note (optional)', 'The dose is wrong');

      pressAndroidBackButton();

      await expectText('Discard what you’ve typed?');
    });

    test('it cancels the discard confirmation and keeps the typed text', async () => {
      await pressButton('Report query');
      await typeText('Note (optional)', 'The dose is wrong');
      pressAndroidBackButton();
      await expectText('Discard what you’ve typed?');

      pressAndroidBackButton();

      await expectInputValue('Note (optional)', 'The dose is wrong');
    });
  });
}
