import { assertFound } from '../../common/errors.js';
import { buildSearchResult } from '../databank/search-results.js';
import { listResultRows } from '../databank/search-results.repository.js';
import { findUserById } from '../users/users.repository.js';
import { findMemberProfile, listEntriesByAdviser } from './profiles.repository.js';

const findNoRanges = () => [];

export async function getMemberProfile(db, { userId, viewerId }) {
  const profile = await findMemberProfile(db, { userId, viewerId });
  assertFound(profile, 'userId', userId);
  return profile;
}

export async function listMemberAdvice(db, { userId, cursor }) {
  const { items, nextCursor } = await listEntriesByAdviser(db, { adviserId: userId, cursor });
  const user = await findUserById(db, userId);
  assertFound(user?.status === 'verified', 'userId', userId);

  const entryIds = items.map(({ id }) => id);
  const rows = await listResultRows(db, entryIds);
  return { items: rows.map((row) => buildSearchResult(row, findNoRanges)), nextCursor };
}
