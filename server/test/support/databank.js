import { executeStatement, sql } from '../../src/db/statements.js';
import { getIds, getResource } from './lists.js';
import { createResolvedQuery } from './queries.js';
import { hideTarget, removeTarget } from './reports.js';
import { requestAs, testServer } from './server.js';
import { createModerator, createVerifiedUser } from './users.js';

/** Returns the id of a new entry. Takes the options of createResolvedQuery. */
export async function createEntryId(options) {
  const { query } = await createResolvedQuery(options);
  return query.id;
}

/** Creates the entries in order, so that the last title is the newest entry. */
export async function createEntryIds(titles) {
  const entryIds = [];
  for (const title of titles) {
    entryIds.push(await createEntryId({ title }));
  }
  return entryIds;
}

/** Sets hidden on every available entry, so that a later search matches none of them. */
export function hideAllEntries() {
  return executeStatement(testServer.pool, sql`UPDATE available_entries SET hidden = true`);
}

export async function requestEntryUpdate(entryId, body) {
  return requestAs(await createModerator())
    .patch(`/databank/${entryId}`)
    .send(body);
}

/** `[description, makeUnavailable(acceptedReply)]` rows for `it.each`. */
export const UNAVAILABLE_ENTRY_CASES = Object.entries({
  'a moderator hides the entry': ({ queryId }) => requestEntryUpdate(queryId, { hidden: true }),
  'reports hide the query': ({ queryId }) => hideTarget({ targetType: 'query', targetId: queryId }),
  'reports hide the advice': ({ id }) => hideTarget({ targetType: 'reply', targetId: id }),
  'the query is removed': ({ queryId }) => removeTarget({ targetType: 'query', targetId: queryId }),
  'the advice is removed': ({ id }) => removeTarget({ targetType: 'reply', targetId: id }),
});

export async function searchDataBank(params) {
  return getResource(await createVerifiedUser(), '/databank', params);
}

export async function findRelatedAdvice(body) {
  const response = await requestAs(await createVerifiedUser())
    .post('/databank/related')
    .send(body)
    .expect(200);
  return response.body;
}

export function listItemIds({ items }) {
  return getIds(items);
}
