import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator, createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

async function searchUsers(searchText) {
  return listAllItems(await createModerator(), '/moderation/users', { q: searchText });
}

describe('GET /moderation/users', () => {
  beforeAll(async () => {
    await createVerifiedUser({ name: 'Siân O’Neill', registrationNumber: '12A3456E' });
    await createUser({ name: 'Łukasz de Søren', email: 'l_soren@trust.example' });
    await createUser({ name: 'Mary-Jane Zoe', registrationNumber: '0112345', status: 'suspended' });
    await createUser({
      name: 'Ivo Marsh',
      regulator: 'other',
      regulatorName: 'General Dental Council',
      registrationNumber: '81234',
    });
  });

  it.each([
    ['sian', 'Siân O’Neill'],
    ['SIÂN', 'Siân O’Neill'],
    ['sia\u0302n', 'Siân O’Neill'],
    ["  o'neill,   sian ", 'Siân O’Neill'],
    ['oneill', 'Siân O’Neill'],
    ['12a 3456e', 'Siân O’Neill'],
    ['12A\u200b3456E', 'Siân O’Neill'],
    ['lukasz desoren', 'Łukasz de Søren'],
    ['L_Soren@Trust.example', 'Łukasz de Søren'],
    ['_', 'Łukasz de Søren'],
    ['mary jane zoë', 'Mary-Jane Zoe'],
    ['01-12345', 'Mary-Jane Zoe'],
    ['011 2345', 'Mary-Jane Zoe'],
    ['GMC 0112345', 'Mary-Jane Zoe'],
    ['gmc0112345', 'Mary-Jane Zoe'],
    ['GMC: 0112345', 'Mary-Jane Zoe'],
    ['General Dental Council 81234', 'Ivo Marsh'],
  ])('matches "%s" to %s only', async (searchText, expectedName) => {
    expect(await searchUsers(searchText)).toMatchObject([{ name: expectedName }]);
  });

  it.each(['%', '％', 's_an', '\\', '!'])('treats "%s" as literal text', async (searchText) => {
    expect(await searchUsers(searchText)).toEqual([]);
  });

  it.each(['sian zoe', 'NMC 0112345'])('requires every word of "%s" to match', async (text) => {
    expect(await searchUsers(text)).toEqual([]);
  });

  it.each([undefined, '', '  '])('lists every user when q is %j', async (searchText) => {
    const user = await createUser();

    expect(getIds(await searchUsers(searchText))).toContain(user.id);
  });

  it('finds a renamed member by the name under which they were verified', async () => {
    const user = await createVerifiedUser({ name: 'Tamsin Okoro' });
    await requestAs(user).patch('/me').send({ name: 'T. Whitlock' }).expect(200);

    expect(await searchUsers('okoro')).toMatchObject([
      { name: 'T. Whitlock', verifiedName: 'Tamsin Okoro' },
    ]);
  });

  it('lists matches newest first, across pages', async () => {
    const users = await createRows(22, () => createUser({ name: 'Alex Pemberton' }));

    expect(getIds(await searchUsers('pemberton'))).toEqual(getIds(users).reverse());
  });
});

describe('GET /moderation/users/:id', () => {
  it('returns the account', async () => {
    const { token, ...user } = await createVerifiedUser();
    const moderator = await createModerator();

    expect(await getResource(moderator, `/moderation/users/${user.id}`)).toEqual(user);
  });

  it('returns 404 for an unknown id', async () => {
    const moderator = await createModerator();

    const response = await requestAs(moderator).get(`/moderation/users/${randomUUID()}`);

    expectError(response, 404, 'not_found');
  });
});
