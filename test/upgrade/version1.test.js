// version-1-storage.json is what format version 1 saved on a phone. Never regenerate it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { COLORS } from '../../constants/theme';
import { device, launchApp } from '../support/device';
import { openBookmarks, openNotifications } from '../support/flows';
import { setAirplaneMode } from '../support/network';
import {
  expectControl,
  expectInputValue,
  expectText,
  openTab,
  pressButton,
  pressButtons,
} from '../support/screen';
import snapshot from './version-1-storage.json';

const QUERY_TITLE = 'Digoxin in renal impairment';
const ENTRY_TITLE = 'Warfarin and clarithromycin';
const HUB_ITEM_TITLE = 'Managing atrial fibrillation';

// Saved records expire after 30 days, so the snapshot is loaded as if it had just been saved.
function replaceSaveTimes(key, value) {
  return ['timestamp', 'dataUpdatedAt', 'dehydratedAt'].includes(key) ? Date.now() : value;
}

beforeEach(async () => {
  for (const [key, value] of Object.entries(snapshot.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value, replaceSaveTimes));
  }
  await device.services.tokenStorage.setToken(snapshot.token);
  await setAirplaneMode(true);
});

test('the session opens', async () => {
  await launchApp();

  await openTab('Profile');

  await expectText('Amara Okafor');
});

test('the appearance is kept', async () => {
  await launchApp();

  expect(await expectControl('heading', 'Queries')).toHaveStyle({ color: COLORS.dark.primary });
});

test('the app lock is kept', async () => {
  device.services.deviceLock.authenticateOwner.mockResolvedValue(false);

  await launchApp();

  await expectText('Conferwell is locked');
});

test.each([
  ['a new query', 'Queries', ['New query'], 'Title', 'Lithium level after a missed dose'],
  ['a new reply', 'Queries', [QUERY_TITLE], 'Your reply', 'Thank you, I will repeat the level.'],
  [
    'a query edit',
    'Queries',
    [QUERY_TITLE, 'Query options', 'Edit query'],
    'Title',
    'Digoxin in stage 4 CKD',
  ],
  ['a new hub item', 'Learning Hub', ['New item'], 'Title', 'Managing asthma'],
  [
    'a hub item edit',
    'Learning Hub',
    [HUB_ITEM_TITLE, 'Item options', 'Edit item'],
    'Title',
    'Managing atrial flutter',
  ],
])('the draft of %s opens', async (_draftName, tabName, buttonNames, label, expectedValue) => {
  await launchApp();

  await openTab(tabName);
  await pressButtons(...buttonNames);

  await expectInputValue(label, expectedValue);
});

test.each([
  ['Queries', QUERY_TITLE, 'Halve the dose and check a level.'],
  ['Data Bank', ENTRY_TITLE, 'Check the INR on day three, and again after the course.'],
  ['Learning Hub', HUB_ITEM_TITLE, 'Covers stroke risk, bleeding risk and rate control.'],
])('a bookmark in %s opens offline', async (segmentName, title, expectedText) => {
  await launchApp();

  await openBookmarks(segmentName);
  await pressButton(title);

  await expectText(expectedText);
});

test('the notifications open offline', async () => {
  await launchApp();

  await openNotifications();

  await expectText('Ben Carter replied to your query');
});
