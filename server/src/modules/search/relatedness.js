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
const MIN_TITLE_NAME_COVERAGE = 0.5;
// Favours a document that matches several words over one that matches one word by several names.
const COVERAGE_EXPONENT = 0.3;
// A document can answer a sentence with few of its words, so MIN_SENTENCE_SCORE also suffices.
// That is about two rare words in a title.
const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_SENTENCE_SCORE = 0.38;
// The share of that score which a sentence loses when no entry holds any of its words.
const ABSENT_WORD_PENALTY = 0.5;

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

function sumImportance(words) {
  return sumBy(words, (word) => word.importance);
}

export function isSentence(words) {
  return words.length >= MIN_SENTENCE_WORD_COUNT;
}

function listMatchedClauses(clauses, documentTerms) {
  return clauses.filter(
    ({ terms, isCommon }) => !isCommon && terms.every((term) => documentTerms.includes(term)),
  );
}

/** Returns the kinds of the name groups that `clauses` match, other than by their class. */
function listNameKinds(clauses) {
  return clauses
    .filter(({ kind }) => kind === 'name' || kind === 'member')
    .map(({ group }) => group.kind);
}

function getMinCoverage(clauses, titleTerms) {
  // A class such as "antibiotic" is too broad to compensate for an unmatched word.
  if (clauses.every(({ kind }) => kind === 'class')) {
    return 1;
  }
  const titleNameKinds = listNameKinds(listMatchedClauses(clauses, titleTerms));
  const hasTitleName = titleNameKinds.some((kind) => kind !== 'alias');
  return hasTitleName ? MIN_TITLE_NAME_COVERAGE : MIN_COVERAGE;
}

/** Returns a function that gives the final `score` and `isRelated` of a row of listTopDocuments. */
export function createMatchEvaluator(words, statistics) {
  const weightedWords = words
    .filter(({ isCommon }) => !isCommon)
    .map((word) => ({ ...word, importance: computeImportance(word, statistics) }));
  const totalImportance = sumImportance(weightedWords);
  const absentWords = weightedWords.filter((word) => countWordEntries(word, statistics) === 0);
  const penalty = (ABSENT_WORD_PENALTY * sumImportance(absentWords)) / totalImportance;

  return function evaluateMatch(document) {
    const listClauses = (word) => listMatchedClauses(word.clauses, document.matchedTerms);
    const matchedWords = weightedWords.filter((word) => listClauses(word).length > 0);
    const clauses = matchedWords.flatMap(listClauses);
    const coverage = clauses.length > 0 ? sumImportance(matchedWords) / totalImportance : 0;
    const score = document.score * coverage ** COVERAGE_EXPONENT;
    // Initials can equal an abbreviation by chance, so they need another match.
    if (clauses.every(({ kind }) => kind === 'initials')) {
      return { score, isRelated: false };
    }

    const hasMedicine = listNameKinds(clauses).includes('medicine');
    const hasCoverage = coverage >= getMinCoverage(clauses, document.titleTerms);
    const hasSentenceScore =
      isSentence(words) && matchedWords.length > 1 && score * (1 - penalty) >= MIN_SENTENCE_SCORE;
    return { score, isRelated: hasMedicine || hasCoverage || hasSentenceScore };
  };
}
