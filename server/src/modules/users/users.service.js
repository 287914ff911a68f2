import { ApiError, assertFound } from '../../common/errors.js';
import { findUserById, findUserForUpdate } from './users.repository.js';

export async function getUser(db, userId) {
  const user = await findUserById(db, userId);
  assertFound(user, 'userId', userId);
  return user;
}

/** Every change of a user's status, role or credentials takes this lock first. */
export async function lockUser(client, userId) {
  const user = await findUserForUpdate(client, userId);
  assertFound(user, 'userId', userId);
  return user;
}

export function assertUserStatus(user, expectedStatus) {
  if (user.status !== expectedStatus) {
    throw new ApiError(
      'user_status_conflict',
      `userId ${user.id} has status ${user.status}, not ${expectedStatus}`,
    );
  }
}
