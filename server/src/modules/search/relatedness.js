import { containsRange } from '../../text/search/names.js';
import { isSpellable } from '../../text/search/spelling.js';
import { isEnglishWord, isKnownWord } from './dictionary.js';
import { listNameClauses } from './search-words.js';
import { computeRarity, countWordEntries, sumBy } from './weights.js';

// A word's importance is its rarity, times this factor if it is a clinical term.
const CLINICAL_TERM_FACTOR = 2;
// For a word that no entry, list or dictionary holds, which is usually shorthand or a typing error.
const UNRECOGNIZED_WORD_FACTOR = 0.5;
const MIN_COVERAGE = 0.65;
// Applies when the document's title or tags hold a condition or a class that the search names.
const MIN_TITLE_NAME_COVERAGE = 0.4;
// In a search of MIN_LONG_WORD_COUNT words, this matched importance suffices: two rare words.
const SUFFICIENT_IMPORTANCE = 1.3;
const MIN_LONG_WORD_COUNT = 4;
const MIN_SENTENCE_WORD_COUNT = 5;
const MAX_UNKNOWN_SHARE = 0.45;

/** A clinical term is a medicine's or a condition's name, or a non-English word of some entry. */
function isClinicalTerm(word, entryCount) {
  const names = listNameClauses(word);
  const isName =
    names.some(({ group }) => group.kind !== 'alias') &&
    names.every((name) => containsRange(word, name));
  return isName || (entryCount > 0 && isSpellable(word.text) && !isEnglishWord(word.text));
}

function computeImportance(word, statistics) {
  const entryCount = countWordEntries(word, statistics);
  const importance = word.boost * computeRarity(entryCount, statistics);
  if (isClinicalTerm(word, entryCount)) {
    return CLINICAL_TERM_FACTOR * importance;
  }
  const isRecognized = entryCount > 0 || isKnownWord(word.text);
  return isRecognized ? importance : UNRECOGNIZED_WORD_FACTOR * importance;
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

function listMatchedClauses(word, documentTerms) {
  return word.clauses.filter(
    ({ terms, isCommon }) => !isCommon && terms.every((term) => documentTerms.includes(term)),
  );
}

/** Returns the kinds of the name groups that match, other than by their class. */
function listMatchedNameKinds(words, documentTerms) {
  return words
    .flatMap((word) => listMatchedClauses(word, documentTerms))
    .filter(({ kind }) => kind === 'name' || kind === 'member')
    .map(({ group }) => group.kind);
}

function getMinCoverage(matchedWords, { matchedTerms, titleTerms }) {
  const clauses = matchedWords.flatMap((word) => listMatchedClauses(word, matchedTerms));
  // A class such as "antibiotic" is too broad to compensate for an unmatched word.
  if (clauses.every(({ kind }) => kind === 'class')) {
    return 1;
  }
  const hasTitleName = listMatchedNameKinds(matchedWords, titleTerms).some(
    (kind) => kind !== 'alias',
  );
  return hasTitleName ? MIN_TITLE_NAME_COVERAGE : MIN_COVERAGE;
}

/**
 * Returns a function that compares `words` with a row of listTopDocuments. `coverage` in
 * its result is the matched share of the words' importance.
 */
export function createMatchEvaluator(words, statistics) {
  const weightedWords = words
    .filter(({ isCommon }) => !isCommon)
    .map((word) => ({ ...word, importance: computeImportance(word, statistics) }));
  const totalImportance = sumBy(weightedWords, (word) => word.importance);

  return function evaluateMatch(document) {
    const { matchedTerms } = document;
    const matchedWords = weightedWords.filter(
      (word) => listMatchedClauses(word, matchedTerms).length > 0,
    );
    const importance = sumBy(matchedWords, (word) => word.importance);
    const coverage = importance > 0 ? importance / totalImportance : 0;

    const hasMedicine = listMatchedNameKinds(matchedWords, matchedTerms).includes('medicine');
    const hasCoverage = coverage >= getMinCoverage(matchedWords, document);
    const hasRareWords =
      words.length >= MIN_LONG_WORD_COUNT &&
      matchedWords.length > 1 &&
      importance >= SUFFICIENT_IMPORTANCE;
    return { coverage, isRelated: hasMedicine || hasCoverage || hasRareWords };
  };
}
