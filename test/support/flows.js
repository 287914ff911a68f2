import { launchAppAs } from './device';
import { createHubItem, PASSWORD, QUERY_TEXT, REPLY_BODY } from './factories';
import {
  expectControl,
  expectText,
  openTab,
  pickOption,
  pressButton,
  selectRadio,
  typeText,
} from './screen';

export const DISCLAIMER_CHECKBOX = /^I will review any advice/;

export async function signIn({ email, password = PASSWORD }) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await expectControl('button', 'Sign in');
}

/** Leaves disclaimerAccepted false. */
export async function fillRegistrationForm(registration) {
  await pressButton('Create account');
  await typeText('Full name', registration.name);
  await typeText('Email', registration.email);
  await typeText('Password', registration.password);
  await pickOption('Profession', 'Doctor');
  await typeText('Registration number', registration.registrationNumber);
  await typeText('Specialty', registration.specialty);
}

export async function fillNewQuery({ title = QUERY_TEXT.title, body = QUERY_TEXT.body } = {}) {
  await pressButton('New query');
  await typeText('Title', title);
  await typeText('Your query', body);
}

export async function openQuery(query) {
  await pressButton(query.title);
  await expectText(query.body);
}

export async function openEntry(entry) {
  await openTab('Data Bank');
  await pressButton(entry.title);
  await expectControl('button', 'Open source query');
}

export async function openHubItem(hubItem) {
  await openTab('Learning Hub');
  await pressButton(hubItem.title);
  await expectText(hubItem.summary);
}

export async function openBookmarks(segmentName) {
  await openTab('Bookmarks');
  await selectRadio(segmentName);
}

export function openNotifications() {
  return pressButton(/^Notifications/);
}

export async function openSecurity() {
  await openTab('Profile');
  await pressButton('Security and privacy');
}

export async function openModeration() {
  await openTab('Profile');
  await pressButton('Moderation');
}

export async function sendReply(body = REPLY_BODY) {
  await typeText('Your reply', body);
  await pressButton('Send reply');
}

export async function searchDataBank(searchText) {
  await openTab('Data Bank');
  await typeText('Search advice', searchText);
}

export function expectUnreadCount(count) {
  return expectControl('button', count > 0 ? `Notifications, ${count} unread` : 'Notifications');
}

/** Creates a hub item with `fields`, and opens it as `user`. */
export async function launchAndOpenHubItem(user, fields) {
  const hubItem = await createHubItem(fields);
  await launchAppAs(user);
  await openHubItem(hubItem);
  return hubItem;
}
