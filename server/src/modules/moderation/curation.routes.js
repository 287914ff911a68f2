import { listHiddenEntries } from '../databank/entries.repository.js';
import { curateEntry } from './curation.service.js';

export function createCurationRoutes({ pool }) {
  return {
    async updateEntry({ params, body, user }, response) {
      response.json(
        await curateEntry(pool, { entryId: params.id, moderatorId: user.id, input: body }),
      );
    },

    async listHiddenEntries({ query: params, user }, response) {
      response.json(await listHiddenEntries(pool, { cursor: params.cursor, viewerId: user.id }));
    },
  };
}
