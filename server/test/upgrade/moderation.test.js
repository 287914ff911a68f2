import { beforeAll, expect, it } from 'vitest';
import { getIds, listAllItems } from '../support/lists.js';
import { requestDecision } from '../support/reports.js';
import { setUpTestServer } from '../support/server.js';
import { createUpgradedDatabase, signInVersion1User } from '../support/version-1.js';

let moderator;

setUpTestServer({ createDatabase: createUpgradedDatabase });

beforeAll(async () => {
  moderator = await signInVersion1User('clinician3338731@example.org');
});

it('gives a version 1 removal its author and thread', async () => {
  const events = await listAllItems(moderator, '/moderation/audit-log');

  expect(events.find(({ action }) => action === 'content_removed')).toMatchObject({
    authorName: expect.any(String),
    queryTitle: expect.any(String),
  });
});

it('dismisses a version 1 report', async () => {
  const [item] = await listAllItems(moderator, '/moderation/reports');

  const response = await requestDecision(item, {
    moderator,
    decision: 'dismiss',
    reportIds: getIds(item.reports),
    caseDigest: item.caseDigest,
  });

  expect(response.status).toBe(204);
});

it.each([
  ['a renamed member', 'clinician5434742@example.org', '2027-01-08T11:44:50.516Z', true],
  [
    'a member without an approval event',
    'amara.okafor@example.org',
    '2027-01-08T11:44:50.057Z',
    false,
  ],
  ['an applicant', 'clinician7568742@example.org', null, false],
])(
  'derives the registration check of %s',
  async (_description, email, registrationCheckedAt, isNameBeingChecked) => {
    expect(await signInVersion1User(email)).toMatchObject({
      registrationCheckedAt,
      isNameBeingChecked,
    });
  },
);
