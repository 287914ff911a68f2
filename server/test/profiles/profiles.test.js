import { beforeEach, describe, expect, it } from 'vitest';
import { UNAVAILABLE_ENTRY_CASES } from '../support/databank.js';
import { createRows, getIds, getResource, listAllItems } from '../support/lists.js';
import { createNotice } from '../support/notices.js';
import { createAnsweredQuery, createResolvedQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { blockUser, createUser, createVerifiedUser, deleteAccount } from '../support/users.js';

setUpTestServer();

let adviser;
let viewer;

beforeEach(async () => {
  [adviser, viewer] = await createRows(2, createVerifiedUser);
});

function getProfile() {
  return getResource(viewer, `/users/${adviser.id}`);
}

function listAdvice() {
  return listAllItems(viewer, `/users/${adviser.id}/advice`);
}

describe('GET /users/:id', () => {
  it('returns the public fields and counts, and no email or registration number', async () => {
    await createResolvedQuery({ adviser });
    await createAnsweredQuery(viewer, { adviser });

    expect(await getProfile()).toEqual({
      id: adviser.id,
      name: adviser.name,
      profession: 'doctor',
      specialty: 'General practice',
      careSetting: 'primary',
      regulator: 'gmc',
      regulatorName: null,
      registrationCheckedAt: adviser.registrationCheckedAt,
      isNameBeingChecked: false,
      replyCount: 2,
      acceptedCount: 1,
      isBlocked: false,
      createdAt: adviser.createdAt,
    });
  });

  it('sets isNameBeingChecked after a change of name', async () => {
    await requestAs(adviser).patch('/me').send({ name: 'Another Name' }).expect(200);

    expect((await getProfile()).isNameBeingChecked).toBe(true);
  });

  it('reveals a block to the blocker only', async () => {
    await blockUser(viewer, adviser.id);

    expect((await getProfile()).isBlocked).toBe(true);
    expect((await getResource(adviser, `/users/${viewer.id}`)).isBlocked).toBe(false);
  });
});

describe.each(['', '/advice'])('GET /users/:id%s without a profile', (suffix) => {
  it.each(['pending', 'rejected', 'suspended'])('returns 404 for a %s user', async (status) => {
    const { id } = await createUser({ status });

    expect((await requestAs(viewer).get(`/users/${id}${suffix}`)).status).toBe(404);
  });

  it('returns 404 for a former member', async () => {
    await deleteAccount(adviser);

    expect((await requestAs(viewer).get(`/users/${adviser.id}${suffix}`)).status).toBe(404);
  });
});

describe('GET /users/:id/advice', () => {
  it("pages the member's accepted advice, last accepted first", async () => {
    const resolutions = await createRows(21, () =>
      createResolvedQuery({ author: viewer, adviser }),
    );
    await createResolvedQuery({ author: adviser });

    expect(getIds(await listAdvice())).toEqual(resolutions.map(({ query }) => query.id).reverse());
  });

  it('returns a notice in place of the excerpt of corrected advice', async () => {
    const { query } = await createResolvedQuery({ adviser });
    const notice = { kind: 'correction', body: 'Repeat them within three days.' };
    await createNotice({ entryId: query.id, author: adviser, ...notice });

    expect(await listAdvice()).toMatchObject([{ excerpt: notice.body, notices: [notice] }]);
  });

  it.each(UNAVAILABLE_ENTRY_CASES)(
    'neither lists nor counts the advice after %s',
    async (_description, makeUnavailable) => {
      const { reply } = await createResolvedQuery({ adviser });

      await makeUnavailable(reply);

      expect(await listAdvice()).toEqual([]);
      expect((await getProfile()).acceptedCount).toBe(0);
    },
  );
});
