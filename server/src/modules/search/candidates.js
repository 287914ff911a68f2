import { formatClauses } from './search-words.js';
import { countClauseEntries, sumBy } from './weights.js';

// Bounds the number of pairs. The rarest of the frequent words are used.
const MAX_FREQUENT_WORD_COUNT = 4;

/** Returns a tsquery for each word's clauses that satisfy `isIncluded`, rarest first. */
function listWordQueries(words, statistics, isIncluded) {
  const entryCounts = new Map();
  for (const word of words.filter(({ isCommon }) => !isCommon)) {
    const clauses = word.scoredClauses.filter((clause) => !clause.isCommon && isIncluded(clause));
    if (clauses.length > 0) {
      const entryCount = sumBy(clauses, (clause) => countClauseEntries(clause, statistics));
      entryCounts.set(formatClauses(clauses), entryCount);
    }
  }
  return [...entryCounts]
    .map(([tsquery, entryCount]) => ({ tsquery, entryCount }))
    .sort((left, right) => left.entryCount - right.entryCount);
}

function selectRareTsqueries(wordQueries, maxEntryCount) {
  const tsqueries = [];
  let totalCount = 0;
  for (const { tsquery, entryCount } of wordQueries) {
    if (totalCount + entryCount <= maxEntryCount) {
      tsqueries.push(tsquery);
      totalCount += entryCount;
    }
  }
  return tsqueries;
}

function formatAnyPair(tsqueries) {
  return tsqueries
    .flatMap((left, index) => tsqueries.slice(index + 1).map((right) => `${left} & ${right}`))
    .join(' | ');
}

function listDistinctTsqueries(tsqueries) {
  return [...new Set(tsqueries)].filter(Boolean);
}

/**
 * Returns the tsqueries that select the documents to score, by their whole `text` or their `title`.
 * Rare words select every document that holds one, `maxEntryCount` in total. Frequent words select
 * the documents that hold all of them, and the titles that hold all, any two or the rarest.
 */
export function buildCandidateTsqueries({ searchWords, bodyWords, statistics, maxEntryCount }) {
  const isClass = ({ kind }) => kind === 'class';
  const wordQueries = [searchWords, bodyWords].map((words) =>
    listWordQueries(words, statistics, (clause) => !isClass(clause)),
  );
  const classQueries = listWordQueries([...searchWords, ...bodyWords], statistics, isClass);
  const prioritizedQueries = [...wordQueries, classQueries].filter(({ length }) => length > 0);

  const rare = selectRareTsqueries(prioritizedQueries.flat(), maxEntryCount);
  const primary = (prioritizedQueries[0] ?? []).map(({ tsquery }) => tsquery);
  const anyRarePrimary = primary.filter((tsquery) => rare.includes(tsquery)).join(' | ');
  const frequent = primary
    .filter((tsquery) => !rare.includes(tsquery))
    .slice(0, MAX_FREQUENT_WORD_COUNT);
  const allFrequent = frequent.join(' & ');
  // anyRarePrimary has its own limits, because a word in few entries can be in many queries.
  return {
    text: listDistinctTsqueries([anyRarePrimary, rare.join(' | '), allFrequent]),
    title: listDistinctTsqueries([
      anyRarePrimary,
      allFrequent,
      formatAnyPair(frequent),
      frequent[0],
    ]),
  };
}
