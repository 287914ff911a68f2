import { buildDocument } from '../../text/search/terms.js';
import { appendQueryTerms, listPostTexts, replaceDocuments } from './documents.repository.js';

/**
 * Rebuilds the documents of `postIds` from their stored text. Call it in the transaction that
 * changes the text, which holds the posts' row locks. A query's text includes its visible replies.
 */
export async function indexPosts(client, targetType, postIds) {
  const posts = await listPostTexts(client, targetType, postIds);
  const documents = posts.map((post) => ({ id: post.id, terms: buildDocument(post) }));
  await replaceDocuments(client, targetType, documents);
}

/** Adds a new reply to its query's document, without tokenizing the earlier replies again. */
export function indexNewReply(client, { queryId, body }) {
  return appendQueryTerms(client, { queryId, terms: buildDocument({ bodies: [body] }) });
}
