import { createMatchHighlighter } from './match-highlighter.js';
import { createMatchEvaluator, isSentenceInVocabulary } from './relatedness.js';
import { listTopDocuments } from './scores.repository.js';
import { formatClauses, isInferred, parseSearchText } from './search-words.js';
import { expandSearchWords } from './variants.service.js';
import { countEntriesByTerm, estimateEntryCount } from './vocabulary.repository.js';
import { computeClauseWeight, countClauseEntries, sumBy } from './weights.js';

const BODY_BOOST = 0.5;
// Favours a document that matches several words over one that matches one word by several names.
const COVERAGE_EXPONENT = 0.3;
// For a sentence, a document with this share of the best score is listed whatever its coverage.
const MIN_SENTENCE_SCORE_SHARE = 0.3;
// These two bound the work of one search. The words and terms left out are those that weigh least.
// The counts are of entries, and a word is in more queries, which include every reply.
const MAX_CANDIDATE_COUNTS = { databank: 1_000, query: 400 };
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

/** Returns the clauses of the rarest words, then of their classes, within `maxCount` entries. */
function selectCandidateClauses(words, statistics, maxCount) {
  function listGroups(isIncluded) {
    return words
      .filter(({ isCommon }) => !isCommon)
      .map((word) => word.scoredClauses.filter((clause) => !clause.isCommon && isIncluded(clause)))
      .filter((clauses) => clauses.length > 0)
      .map((clauses) => ({
        clauses,
        entryCount: sumBy(clauses, (clause) => countClauseEntries(clause, statistics)),
      }))
      .sort((left, right) => left.entryCount - right.entryCount);
  }

  const candidateClauses = [];
  let candidateCount = 0;
  for (const { clauses, entryCount } of [
    ...listGroups(({ kind }) => kind !== 'class'),
    ...listGroups(({ kind }) => kind === 'class'),
  ]) {
    if (candidateCount === 0 || candidateCount + entryCount <= maxCount) {
      candidateClauses.push(...clauses);
      candidateCount += entryCount;
    }
  }
  return candidateClauses;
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
      const { coverage, isRelated } = evaluateAllWords(document);
      return {
        id: document.id,
        score: document.score * coverage ** COVERAGE_EXPONENT,
        isRelated: isRelated || evaluateSearchWords(document).isRelated,
      };
    })
    .sort((left, right) => right.score - left.score);

  const isSentence = bodyWords.length === 0 && isSentenceInVocabulary(searchWords, statistics);
  const isNearBest = ({ score }) => score > MIN_SENTENCE_SCORE_SHARE * matches[0].score;
  return matches
    .filter((match) => match.isRelated || (isSentence && isNearBest(match)))
    .map(({ id }) => id);
}

/**
 * Ranks the posts of one type by their relation to `searchText`, and less so to `bodyText`.
 *
 * @param search.eligiblePosts As for listTopDocuments.
 * @returns {Promise<{ postIds: string[], highlighter: object }>} `postIds` is best first.
 */
export async function rankRelatedPosts(db, { targetType, eligiblePosts, limit, ...texts }) {
  const { searchWords, bodyWords } = await parseWords(db, texts);
  const statistics = await readStatistics(db, [...searchWords, ...bodyWords]);
  // Only entries are counted, so a term without a count can still be in another type of post.
  const canMatch = (clause) =>
    countClauseEntries(clause, statistics) > 0 ||
    (targetType !== 'databank' && !isInferred(clause));
  const words = [...searchWords, ...bodyWords].map((word) => ({
    ...word,
    scoredClauses: word.clauses.filter(canMatch),
  }));
  const highlighter = createMatchHighlighter(words);

  const candidateClauses = selectCandidateClauses(
    words,
    statistics,
    MAX_CANDIDATE_COUNTS[targetType],
  );
  if (candidateClauses.length === 0) {
    return { postIds: [], highlighter };
  }
  const documents = await listTopDocuments(db, {
    targetType,
    eligiblePosts,
    candidateTsquery: formatClauses(candidateClauses),
    scoredTerms: selectScoredTerms(words, statistics),
  });

  const postIds = selectRelatedIds(documents, { searchWords, bodyWords, statistics });
  return { postIds: postIds.slice(0, limit), highlighter };
}
