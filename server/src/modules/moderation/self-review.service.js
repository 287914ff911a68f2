import { ApiError } from '../../common/errors.js';
import { listModeratorIds } from './moderators.repository.js';

/** A moderator reviews their own post or registration only while no other moderator exists. */
export async function isSelfReviewAllowed(db, moderatorId) {
  const moderatorIds = await listModeratorIds(db);
  return moderatorIds.every((id) => id === moderatorId);
}

/** `userId` is the author of the post, or the holder of the registration. */
export async function assertReviewAllowed(db, { moderatorId, userId }) {
  if (userId === moderatorId && !(await isSelfReviewAllowed(db, moderatorId))) {
    throw new ApiError(
      'forbidden',
      `moderatorId ${moderatorId} cannot review their own case while another moderator exists`,
    );
  }
}
