import { extractKeywords } from './keywords.js';

/** Returns everything that the search indexes store about an entry. */
export function buildIndexColumns({ title, queryBody, conditionTags }) {
  const tagTitles = conditionTags.map((tag) => tag.title);
  return {
    titleKeywords: extractKeywords(title),
    keywords: [...new Set([title, queryBody, ...tagTitles].flatMap(extractKeywords))],
  };
}
