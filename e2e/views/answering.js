import { fillFields, pressControls, signInAs, waitForText } from '../support/actions';
import { API_URL } from '../support/settings';

async function openProfile(page, name) {
  await page.getByRole('link', { name }).first().click();
}

export const ANSWERING_VIEWS = [
  {
    name: 'queries-draft-and-prompt',
    login: null,
    async prepare(page) {
      await page.route(`${API_URL}/me/category-subscriptions`, (route) =>
        route.fulfill({ json: { categoryIds: [] } }),
      );
      await signInAs(page, 'moderator');
      await pressControls(page, 'New query');
      await fillFields(page, { Title: 'Lithium level after a missed dose' });
      await pressControls(page, 'Close');
      await waitForText(page, 'Where can you help?');
    },
  },
  { name: 'queries-for-you', path: ['For you', 'Status', 'Unanswered'] },
  { name: 'status-filter-sheet', path: ['Status'] },
  {
    name: 'your-categories',
    path: [/^Profile/, /^Your categories/],
    requestPath: /^\/me\/category-subscriptions$/,
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'query-from-notification',
    path: [/^Notifications/, /^Tom Okafor replied to your query, Restarting/],
    prepare: (page) => page.getByRole('group', { name: 'Highlighted reply' }).waitFor(),
  },
  {
    name: 'query-asker-reply',
    path: [/^Compression for a venous ulcer/],
    prepare: (page) =>
      page.getByText('Asked this').evaluate((badge) => badge.scrollIntoView({ block: 'center' })),
  },
  {
    name: 'member-profile',
    path: [/^Restarting an SGLT2 inhibitor/],
    prepare: (page) => openProfile(page, /Priya/),
    requestPath: /^\/users\//,
    states: ['loading', 'error', 'offline', 'unavailable', 'longest-text'],
  },
  {
    name: 'member-profile-menu',
    path: [/^Restarting an SGLT2 inhibitor/],
    async prepare(page) {
      await openProfile(page, /Priya/);
      await pressControls(page, 'Member options');
    },
  },
];
