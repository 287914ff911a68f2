import { ApiError, assertFound } from '../../common/errors.js';
import { insertBlock } from './blocks.repository.js';
import { findUserById } from './users.repository.js';

// The list of blocked users shows names, and only moderators may see an applicant's.
const BLOCKABLE_STATUSES = ['verified', 'suspended'];

export async function blockUser(db, { blockerId, blockedId }) {
  const user = await findUserById(db, blockedId);
  assertFound(BLOCKABLE_STATUSES.includes(user?.status), 'userId', blockedId);
  if (user.id === blockerId) {
    throw new ApiError('forbidden', `userId ${blockerId} cannot block their own account`);
  }
  await insertBlock(db, { blockerId, blockedId });
}
