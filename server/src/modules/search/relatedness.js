import { containsRange } from '../../text/search/names.js';
import { listNameClauses } from './search-words.js';
import { computeRarity, countWordEntries, sumBy } from './weights.js';

// A word's importance is its rarity, times this factor if it names a medicine or a condition.
const CLINICAL_NAME_FACTOR = 2;
const MIN_COVERAGE = 0.6;
// About two words that only a few entries hold.
const SUFFICIENT_IMPORTANCE = 1.6;
const MIN_SENTENCE_WORD_COUNT = 5;
const MAX_UNKNOWN_SHARE = 0.35;

function computeImportance(word, statistics) {
  const names = listNameClauses(word);
  const isClinicalName =
    names.some(({ group }) => group.kind !== 'alias') &&
    names.every((name) => containsRange(word, name));
  const rarity = computeRarity(countWordEntries(word, statistics), statistics);
  return word.boost * rarity * (isClinicalName ? CLINICAL_NAME_FACTOR : 1);
}

function sumImportance(words, statistics) {
  return sumBy(words, (word) => (word.isCommon ? 0 : computeImportance(word, statistics)));
}

/**
 * Returns whether `words` are a sentence in the Data Bank's vocabulary. An entry that answers a
 * sentence can share few of its words, so the best matches are listed whatever their coverage.
 */
export function isSentenceInVocabulary(words, statistics) {
  const unknownWords = words.filter((word) => countWordEntries(word, statistics) === 0);
  return (
    words.length >= MIN_SENTENCE_WORD_COUNT &&
    sumImportance(unknownWords, statistics) < MAX_UNKNOWN_SHARE * sumImportance(words, statistics)
  );
}

/**
 * Returns a function that compares `words` with the matched terms of one document. `coverage` in
 * its result is the matched share of the words' importance.
 */
export function createMatchEvaluator(words, statistics) {
  const totalImportance = sumImportance(words, statistics);

  return function evaluateMatch(matchedTerms) {
    const isMatched = ({ terms, isCommon }) =>
      !isCommon && terms.every((term) => matchedTerms.includes(term));
    const matchedWords = words.filter((word) => !word.isCommon && word.clauses.some(isMatched));
    const importance = sumImportance(matchedWords, statistics);
    const coverage = importance > 0 ? importance / totalImportance : 0;

    const hasMedicine = matchedWords
      .flatMap(({ clauses }) => clauses.filter(isMatched))
      .some(({ kind, group }) => group?.kind === 'medicine' && kind !== 'class');
    const hasRareWords = matchedWords.length > 1 && importance >= SUFFICIENT_IMPORTANCE;
    return { coverage, isRelated: hasMedicine || hasRareWords || coverage >= MIN_COVERAGE };
  };
}
