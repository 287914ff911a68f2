import { buildCandidateTsqueries } from './candidates.js';
import { createMatchHighlighter } from './match-highlighter.js';
import { createMatchEvaluator, isSentence } from './relatedness.js';
import { listTopDocuments } from './scores.repository.js';
import { isInferred, parseSearchText } from './search-words.js';
import { expandSearchWords } from './variants.service.js';
import { countEntriesByTerm, estimateEntryCount } from './vocabulary.repository.js';
import { computeClauseWeight, countClauseEntries } from './weights.js';

const BODY_BOOST = 0.5;
// When a sentence has a related document, those with this share of the best score are also listed.
const MIN_SENTENCE_SCORE_SHARE = 0.3;
// These two bound the work of one search. A query costs more to score, since it includes every
// reply. The terms left out are those that weigh least.
const MAX_CANDIDATE_COUNTS = { databank: 400, query: 100 };
const MAX_SCORED_TERM_COUNT = 30;

async function parseWords(db, { searchText, bodyText = '' }) {
  const searchWords = await expandSearchWords(db, parseSearchText(searchText));
  const bodyWords = new Map(parseSearchText(bodyText).map((word) => [word.text, word]));
  searchWords.forEach(({ text }) => bodyWords.delete(text));
  return {
    searchWords: searchWords.map((word) => ({ ...word, boost: 1 })),
    bodyWords: [...bodyWords.values()].map((word) => ({ ...word, boost: BODY_BOOST })),
  };
}

async function readStatistics(db, words) {
  const allTerms = words.flatMap(({ clauses }) => clauses).flatMap(({ terms }) => terms);
  return {
    entryCounts: await countEntriesByTerm(db, [...new Set(allTerms)]),
    totalEntryCount: await estimateEntryCount(db),
  };
}

function selectScoredTerms(words, statistics) {
  const weightsByTerm = new Map();
  for (const word of words) {
    for (const clause of word.scoredClauses) {
      const weight = computeClauseWeight(clause, word, statistics) / clause.terms.length;
      for (const term of clause.terms) {
        weightsByTerm.set(term, Math.max(weight, weightsByTerm.get(term) ?? 0));
      }
    }
  }
  return [...weightsByTerm]
    .map(([term, weight]) => ({ term, weight }))
    .sort((left, right) => right.weight - left.weight)
    .slice(0, MAX_SCORED_TERM_COUNT);
}

function selectRelatedIds(documents, { searchWords, bodyWords, statistics }) {
  const evaluateAllWords = createMatchEvaluator([...searchWords, ...bodyWords], statistics);
  const evaluateSearchWords = createMatchEvaluator(searchWords, statistics);
  const matches = documents
    .map((document) => {
      const { score, isRelated } = evaluateAllWords(document);
      return {
        id: document.id,
        score,
        isRelated: isRelated || evaluateSearchWords(document).isRelated,
      };
    })
    .sort((left, right) => right.score - left.score);

  const includesNearBest =
    bodyWords.length === 0 && isSentence(searchWords) && matches.some(({ isRelated }) => isRelated);
  const isNearBest = ({ score }) => score > MIN_SENTENCE_SCORE_SHARE * matches[0].score;
  return matches
    .filter((match) => match.isRelated || (includesNearBest && isNearBest(match)))
    .map(({ id }) => id);
}

/**
 * Ranks the posts of one type by their relation to `searchText`, and less so to `bodyText`.
 *
 * @param search.eligiblePosts As for listTopDocuments.
 * @param [search.scopeIds] A SELECT of ids, for a filter that would discard most candidates.
 * @returns {Promise<{ postIds: string[], highlighter: object }>} `postIds` is best first.
 */
export async function rankRelatedPosts(db, search) {
  const { targetType, eligiblePosts, scopeIds, limit } = search;
  const { searchWords, bodyWords } = await parseWords(db, search);
  const statistics = await readStatistics(db, [...searchWords, ...bodyWords]);
  // Only entries are counted, so a term without a count can still be in another type of post.
  const canMatch = (clause) =>
    countClauseEntries(clause, statistics) > 0 ||
    (targetType !== 'databank' && !isInferred(clause));
  const addScoredClauses = (word) => ({ ...word, scoredClauses: word.clauses.filter(canMatch) });
  const words = [...searchWords, ...bodyWords].map(addScoredClauses);
  const highlighter = createMatchHighlighter(words);

  const maxCount = MAX_CANDIDATE_COUNTS[targetType];
  const tsqueries = buildCandidateTsqueries({
    searchWords: searchWords.map(addScoredClauses),
    bodyWords: bodyWords.map(addScoredClauses),
    statistics,
    maxEntryCount: maxCount,
  });
  if (tsqueries.text.length === 0) {
    return { postIds: [], highlighter };
  }
  const documents = await listTopDocuments(db, {
    targetType,
    eligiblePosts,
    candidates: { tsqueries, scopeIds, maxCount },
    scoredTerms: selectScoredTerms(words, statistics),
  });

  const postIds = selectRelatedIds(documents, { searchWords, bodyWords, statistics });
  return { postIds: postIds.slice(0, limit), highlighter };
}
