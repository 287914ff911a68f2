import { getEntry } from './entries.service.js';
import { findRelatedEntries } from './related.service.js';
import { searchEntries } from './search.service.js';

export function createDataBankRoutes({ pool }) {
  return {
    async searchEntries({ query: params }, response) {
      const search = { searchText: params.q, categoryId: params.category, page: params.page };
      response.json(await searchEntries(pool, search));
    },

    async findRelatedEntries({ body }, response) {
      response.json({ items: await findRelatedEntries(pool, body) });
    },

    async getEntry({ params, user }, response) {
      response.json(await getEntry(pool, { entryId: params.id, viewerId: user.id }));
    },
  };
}
