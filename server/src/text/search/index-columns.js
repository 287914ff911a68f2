import { computeTermWeights } from './bm25.js';
import { extractKeywords } from './keywords.js';

/** Returns everything that the search indexes store about an entry. It reads no other entry. */
export function buildIndexColumns({ title, queryBody, conditionTags, adviceBody }) {
  const tagText = conditionTags.map((tag) => tag.title).join('; ');
  return {
    titleKeywords: extractKeywords(title),
    keywords: [...new Set([title, queryBody, tagText].flatMap(extractKeywords))],
    termWeights: computeTermWeights({ title, tagText, queryBody, adviceBody }),
  };
}
