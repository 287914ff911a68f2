import { screen } from '@testing-library/react-native';
import { listUnlabelledControls } from '../support/accessibility';
import { launchApp, launchAppAs } from '../support/device';
import {
  createBookmark,
  createEntry,
  createHubItem,
  createModerator,
  createQuery,
  createReply,
  QUERY_TEXT,
} from '../support/factories';
import { waitUntilIdle } from '../support/network';
import { openTab, pressButton, pressButtons } from '../support/screen';

// Covered screens stay mounted, so each path checks every screen and sheet that it opens.
test.each([
  ['Queries', ['New query', 'Add a condition']],
  ['Queries', ['Digoxin in renal impairment', 'Reply options', /^Report/]],
  ['Queries', [/^Notifications/]],
  ['Data Bank', [QUERY_TEXT.title, 'Entry options']],
  ['Learning Hub', ['Managing atrial fibrillation', 'Open link']],
  ['Learning Hub', ['New item']],
  ['Bookmarks', []],
  ['Profile', ['Edit profile']],
  ['Profile', ['My posts']],
  ['Profile', ['Security and privacy', 'Change password']],
  ['Profile', ['Moderation', 'Members', 'Quentin Ash']],
  ['Profile', ['Moderation', 'Categories', 'Add category']],
])('every control in %s, then %p, has a role and a name', async (tabName, buttonNames) => {
  const moderator = await createModerator();
  const query = await createQuery({ author: moderator, title: 'Digoxin in renal impairment' });
  await Promise.all([
    createReply({ query }),
    createEntry(),
    createHubItem({ url: 'https://example.org/guidance' }),
    createBookmark({ user: moderator, targetType: 'query', target: query }),
  ]);
  await launchAppAs(moderator);

  await openTab(tabName);
  await pressButtons(...buttonNames);
  await waitUntilIdle();

  expect(listUnlabelledControls(screen.UNSAFE_root)).toEqual([]);
});

test('every control in Sign in and Create account has a role and a name', async () => {
  await launchApp();

  await pressButton('Create account');

  expect(listUnlabelledControls(screen.UNSAFE_root)).toEqual([]);
});
