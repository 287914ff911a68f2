import { beforeAll, describe, expect, it } from 'vitest';
import { loadSampleData } from '../../dev/sample-data/loader.js';
import { apiSpec } from '../../src/common/openapi.js';
import { requestSampleSignIn } from '../support/auth.js';
import { listAllItems } from '../support/lists.js';
import { setUpTestServer, testServer } from '../support/server.js';

const HOUR_MS = 3_600_000;
const TWO_YEARS_MS = 2 * 366 * 24 * HOUR_MS;
const { schemas } = apiSpec.components;

setUpTestServer();
beforeAll(() => loadSampleData(testServer.pool));

async function listItemsAs(login, path, params) {
  const { body: session } = await requestSampleSignIn(login).expect(200);
  return listAllItems(session, path, params);
}

function collectValues(rows, field) {
  return new Set(rows.map((row) => row[field]));
}

function getAgeMs(timestamp) {
  return Date.now() - Date.parse(timestamp);
}

it.each([
  ['moderator', 'verified', 'moderator'],
  ['member', 'verified', 'member'],
  ['pending', 'pending', 'member'],
  ['rejected', 'rejected', 'member'],
  ['suspended', 'suspended', 'member'],
])('gives the %s login status %s and role %s', async (login, status, role) => {
  const response = await requestSampleSignIn(login);

  expect(response.body.user).toMatchObject({ status, role });
});

describe('content', () => {
  it.each(['open', 'resolved'])('has %s queries', async (state) => {
    expect(await listItemsAs('member', '/queries', { state })).not.toEqual([]);
  });

  it('has a query from the last hour', async () => {
    const [newestQuery] = await listItemsAs('member', '/queries');

    expect(getAgeMs(newestQuery.createdAt)).toBeLessThan(HOUR_MS);
  });

  it('has an entry accepted over two years ago', async () => {
    const entries = await listItemsAs('member', '/databank');

    expect(Math.max(...entries.map(({ acceptedAt }) => getAgeMs(acceptedAt)))).toBeGreaterThan(
      TWO_YEARS_MS,
    );
  });

  it('indexes its entries for search', async () => {
    const entries = await listItemsAs('member', '/databank', { q: 'clarith' });

    expect(entries.map(({ title }) => title)).toContain('Warfarin and clarithromycin');
  });

  it('has notices of every kind', async () => {
    const { rows: notices } = await testServer.pool.query('SELECT kind FROM notices');

    expect(collectValues(notices, 'kind')).toEqual(new Set(schemas.NoticeKind.enum));
  });

  it('has hub items of every type', async () => {
    const hubItems = await listItemsAs('member', '/hub');

    expect(collectValues(hubItems, 'type')).toEqual(new Set(schemas.HubItemType.enum));
  });
});

describe.each(['moderator', 'member'])('the %s login', (login) => {
  it.each(schemas.BookmarkTargetType.enum)('has an available %s bookmark', async (targetType) => {
    const bookmarks = await listItemsAs(login, '/bookmarks', { targetType });

    expect(bookmarks.filter(({ target }) => target)).not.toEqual([]);
  });

  it('has a bookmark that is no longer available', async () => {
    const bookmarks = await listItemsAs(login, '/bookmarks');

    expect(bookmarks.filter(({ target }) => !target)).not.toEqual([]);
  });

  it('has notifications of every kind that members receive', async () => {
    const notifications = await listItemsAs(login, '/notifications');

    const memberKinds = schemas.NotificationKind.enum.filter((kind) => kind !== 'moderation_alert');
    expect(notifications.map(({ kind }) => kind)).toEqual(expect.arrayContaining(memberKinds));
  });

  it('has read and unread notifications', async () => {
    const notifications = await listItemsAs(login, '/notifications');

    expect(collectValues(notifications, 'read')).toEqual(new Set([true, false]));
  });
});

describe('moderation', () => {
  it('has an applicant with warnings', async () => {
    const applicants = await listItemsAs('moderator', '/moderation/applicants');

    expect(applicants.flatMap(({ warnings }) => warnings)).not.toEqual([]);
  });

  it('has open reports on visible and hidden content', async () => {
    const targets = await listItemsAs('moderator', '/moderation/reports');

    expect(collectValues(targets, 'visibility')).toEqual(new Set(['visible', 'hidden']));
  });

  it('has an urgent report on accepted advice', async () => {
    const targets = await listItemsAs('moderator', '/moderation/reports');

    expect(targets.filter(({ isUrgent, entry }) => isUrgent && entry)).not.toEqual([]);
  });

  it('has an alert for an urgent report', async () => {
    const notifications = await listItemsAs('moderator', '/notifications');

    expect(collectValues(notifications, 'kind')).toContain('moderation_alert');
  });

  it('has a name change and an annual registration check', async () => {
    const users = await listItemsAs('moderator', '/moderation/registration-checks');

    expect(collectValues(users, 'isNameBeingChecked')).toEqual(new Set([true, false]));
  });

  it('has a hidden entry', async () => {
    expect(await listItemsAs('moderator', '/moderation/hidden-entries')).not.toEqual([]);
  });

  it('dates audit events in the past', async () => {
    const [newestEvent] = await listItemsAs('moderator', '/moderation/audit-log');

    expect(getAgeMs(newestEvent.createdAt)).toBeGreaterThan(HOUR_MS);
  });
});
