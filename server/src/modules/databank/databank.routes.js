import { getEntry } from './entries.service.js';
import { findRelatedEntries, listEntriesRelatedToEntry } from './related.service.js';
import { listNewestEntryRevisions } from './search.repository.js';
import { searchEntries } from './search.service.js';

const NEWEST_ENTRY_COUNT = 200;

export function createDataBankRoutes({ pool }) {
  return {
    async searchEntries({ query: params }, response) {
      const search = { searchText: params.q, categoryId: params.category, page: params.page };
      response.json(await searchEntries(pool, search));
    },

    async findRelatedEntries({ body }, response) {
      response.json(await findRelatedEntries(pool, body));
    },

    async listEntriesRelatedToEntry({ params, user }, response) {
      response.json(
        await listEntriesRelatedToEntry(pool, { entryId: params.id, viewerId: user.id }),
      );
    },

    async listNewestEntries(_request, response) {
      response.json({ items: await listNewestEntryRevisions(pool, NEWEST_ENTRY_COUNT) });
    },

    async getEntry({ params, user }, response) {
      response.json(await getEntry(pool, { entryId: params.id, viewerId: user.id }));
    },
  };
}
