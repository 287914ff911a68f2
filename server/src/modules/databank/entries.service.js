import { insertEntry } from './entries.repository.js';

/** Copies a query and its accepted reply into the Data Bank, in the accept transaction. */
export async function createEntry(client, { query, reply }) {
  await insertEntry(client, { query, reply });
}
