import { assertNotAuthor } from '../users/authorship.js';
import { insertEndorsement } from './endorsements.repository.js';
import { getReply } from './replies.service.js';

export async function createEndorsement(db, { replyId, userId }) {
  const reply = await getReply(db, { replyId, viewerId: userId });
  assertNotAuthor(reply, userId);
  await insertEndorsement(db, { replyId, userId });
}
