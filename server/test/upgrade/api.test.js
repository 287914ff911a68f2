import { beforeAll, expect, it } from 'vitest';
import { listAllItems } from '../support/lists.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createUpgradedDatabase, signInVersion1User } from '../support/version-1.js';

let member;

setUpTestServer({ createDatabase: createUpgradedDatabase });

beforeAll(async () => {
  member = await signInVersion1User('amara.okafor@example.org');
});

it('lists the replies of a version 1 query', async () => {
  const [query] = await listAllItems(member, '/queries', { state: 'open' });

  expect(await listAllItems(member, `/queries/${query.id}/replies`)).toMatchObject([
    { body: 'Halve the dose and check a level.' },
    { body: 'The last level was 1.4 µg/L.' },
  ]);
});

it('finds a version 1 entry by keyword', async () => {
  expect(await listAllItems(member, '/databank', { q: 'clarith' })).toMatchObject([
    { title: 'Warfarin and clarithromycin' },
  ]);
});

it.each([
  ['/queries', 'Lanoxin', 'Digoxin in renal impairment'],
  ['/hub', 'AF', 'Managing atrial fibrillation'],
])('finds a version 1 post in %s by %j', async (path, q, title) => {
  expect(await listAllItems(member, path, { q })).toMatchObject([{ title }]);
});

it('finds a version 1 entry as related advice', async () => {
  const { body } = await requestAs(member)
    .post('/databank/related')
    .send({ searchText: 'macrolide' });

  expect(body.items).toMatchObject([{ title: 'Warfarin and clarithromycin' }]);
});

it('returns the target of each version 1 bookmark', async () => {
  const bookmarks = await listAllItems(member, '/bookmarks');

  expect(bookmarks.map(({ target }) => target.title)).toEqual([
    'Managing atrial fibrillation',
    'Warfarin and clarithromycin',
    'Digoxin in renal impairment',
  ]);
});

it('lists version 1 notifications', async () => {
  const notifications = await listAllItems(member, '/notifications');

  expect(notifications.map(({ text }) => text)).toContain('Ben Carter replied to your query');
});
