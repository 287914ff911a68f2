import { ApiError } from '../../common/errors.js';

/** `content` is a query, a reply or a hub item. */
export function assertAuthor(content, userId) {
  if (content.authorId !== userId) {
    throw new ApiError('forbidden', `userId ${userId} is not the author of id ${content.id}`);
  }
}

export function assertNotAuthor(content, userId) {
  if (content.authorId === userId) {
    throw new ApiError('forbidden', `userId ${userId} is the author of id ${content.id}`);
  }
}
