import AsyncStorage from '@react-native-async-storage/async-storage';
import { device, launchApp, launchAppAs, quitApp } from '../support/device';
import { createMember, createQuery, QUERY_TEXT } from '../support/factories';
import { fillNewQuery, launchAndOpenHubItem } from '../support/flows';
import { setAirplaneMode, waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectText,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../support/screen';
import { waitUntilStored } from '../support/storage';

const PAGE_URL = 'https://www.example.org/guidance/ng196';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('the error boundary', () => {
  const error = new Error('the WebView failed to render');
  let hubItem;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    device.services.WebView = () => {
      throw error;
    };
    hubItem = await launchAndOpenHubItem(member, { url: PAGE_URL });
    await waitUntilStored(hubItem.title);
    await pressButton('Open link');
    await expectText('Something went wrong');
    consoleError.mockRestore();
  });

  test('it reports the error', async () => {
    expect(device.services.crashReporter.captureError.mock.calls).toEqual([[error]]);
  });

  test('Restart returns to the tabs', async () => {
    await pressButton('Restart');

    await expectControl('tab', 'Queries');
  });

  test('Restart keeps the saved posts while offline', async () => {
    await setAirplaneMode(true);

    await pressButton('Restart');

    await openTab('Learning Hub');
    await expectText(hubItem.title);
  });
});

describe('invalid saved data', () => {
  const STORAGE_KEY = 'conferwell.cache.query';
  let query;

  async function relaunchWithSavedQueries(replaceJson) {
    await waitUntilIdle();
    await quitApp();
    await AsyncStorage.setItem(STORAGE_KEY, replaceJson(await AsyncStorage.getItem(STORAGE_KEY)));
    await launchApp();
  }

  async function crashOnSavedPost() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await relaunchWithSavedQueries((json) => json.replaceAll(query.createdAt, 'invalid date'));
    await expectText('Something went wrong');
    consoleError.mockRestore();
  }

  beforeEach(async () => {
    device.services.crashReporter.captureError.mockImplementation();
    query = await createQuery({ author: member, title: 'Digoxin in renal impairment' });
    await launchAppAs(member);
    await expectText(query.title);
  });

  test('after a saved post causes a crash, Restart recovers and keeps the drafts', async () => {
    await fillNewQuery();
    await waitUntilStored(QUERY_TEXT.body);
    await crashOnSavedPost();

    await pressButton('Restart');

    await expectText(query.title);
    await pressButton('New query');
    await expectInputValue('Title', QUERY_TEXT.title);
  });

  test('the first Restart keeps the saved filters', async () => {
    await toggleCheckbox('Mine');
    await crashOnSavedPost();

    await pressButton('Restart');

    await expectControl('checkbox', 'Mine', { checked: true });
  });

  test('truncated JSON is reported, and the list loads from the server', async () => {
    await relaunchWithSavedQueries((json) => json.slice(0, -1));

    await expectText(query.title);
    expect(device.services.crashReporter.captureError).toHaveBeenCalledTimes(1);
  });
});
