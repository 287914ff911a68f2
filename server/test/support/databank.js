import { executeStatement, sql } from '../../src/db/statements.js';
import { createResolvedQuery } from './queries.js';
import { requestAs, testServer } from './server.js';
import { createModerator, createVerifiedUser } from './users.js';

/** Returns the id of a new entry. Takes the options of createResolvedQuery. */
export async function createEntryId(options) {
  const { query } = await createResolvedQuery(options);
  return query.id;
}

/** Leaves the next test with a Data Bank in which no entry is available. */
export function hideAllEntries() {
  return executeStatement(testServer.pool, sql`UPDATE available_entries SET hidden = true`);
}

export async function requestEntryUpdate(entryId, body) {
  return requestAs(await createModerator())
    .patch(`/databank/${entryId}`)
    .send(body);
}

export async function searchDataBank(params) {
  const response = await requestAs(await createVerifiedUser())
    .get('/databank')
    .query(params)
    .expect(200);
  return response.body;
}

export async function findRelatedAdvice(body) {
  const response = await requestAs(await createVerifiedUser())
    .post('/databank/related')
    .send(body)
    .expect(200);
  return response.body;
}

export function listItemIds({ items }) {
  return items.map(({ id }) => id);
}
