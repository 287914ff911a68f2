import { pipeline } from 'node:stream/promises';
import { getUser } from '../users/users.service.js';
import { EXPORT_SECTION_NAMES, readSectionBatches } from './export.repository.js';

async function* serializeBatches(batches) {
  let separator = '';
  for await (const rows of batches) {
    // A concurrent deletion can empty a batch.
    if (rows.length > 0) {
      yield separator + rows.map((row) => JSON.stringify(row)).join();
      separator = ',';
    }
  }
}

async function* serializeAccount(db, user) {
  yield `{"exportedAt":${JSON.stringify(new Date())},"user":${JSON.stringify(user)}`;
  for (const sectionName of EXPORT_SECTION_NAMES) {
    yield `,"${sectionName}":[`;
    yield* serializeBatches(readSectionBatches(db, { sectionName, userId: user.id }));
    yield ']';
  }
  yield '}';
}

/** Writes one JSON object to `outputStream`, with one batch of rows in memory at a time. */
export async function writeAccountExport(db, { userId, outputStream }) {
  const user = await getUser(db, userId);
  await pipeline(serializeAccount(db, user), outputStream);
}
