import { expect, it } from 'vitest';
import { setUpTestServer } from '../support/server.js';
import { createUpgradedDatabase, signInVersion1User } from '../support/version-1.js';

setUpTestServer({ createDatabase: createUpgradedDatabase });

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
