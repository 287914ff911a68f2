import { listEntriesByIds } from '../databank/entries.repository.js';
import { listHubItemsByIds } from '../hub/hub.repository.js';
import { listQueriesByIds } from '../queries/queries.repository.js';
import { listChangedTargets } from './posts.repository.js';

const LOADERS_BY_TARGET_TYPE = {
  query: (db, queryIds, viewerId) => listQueriesByIds(db, { queryIds, viewerId }),
  databank: (db, entryIds, viewerId) => listEntriesByIds(db, { entryIds, viewerId }),
  hub: (db, hubItemIds, viewerId) => listHubItemsByIds(db, { hubItemIds, viewerId }),
};

/**
 * Adds `target` to each `{ targetType, targetId }` in `rows`: the post as its detail route returns
 * it, or null when it is unavailable. Runs one statement for each targetType.
 */
export async function attachTargets(db, { rows, viewerId }) {
  // Keyed by type, because an entry has the same id as its query.
  const targetsByType = {};
  for (const [targetType, loadTargets] of Object.entries(LOADERS_BY_TARGET_TYPE)) {
    const targetIds = rows
      .filter((row) => row.targetType === targetType)
      .map((row) => row.targetId);
    if (targetIds.length > 0) {
      targetsByType[targetType] = await loadTargets(db, targetIds, viewerId);
    }
  }

  return rows.map((row) => {
    const target = targetsByType[row.targetType].find(({ id }) => id === row.targetId);
    return { ...row, target: target ?? null };
  });
}

export async function listPostChanges(db, { targets, viewerId }) {
  return attachTargets(db, { rows: await listChangedTargets(db, targets), viewerId });
}
