import { requestAs } from './server.js';

export function requestBookmark(user, { targetType, targetId }) {
  return requestAs(user).post('/bookmarks').send({ targetType, targetId });
}
