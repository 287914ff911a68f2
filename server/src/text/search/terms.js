import { findAliasOccurrences } from './aliases.js';
import { stemToken } from './stemming.js';
import { isNumber, tokenizeText } from './tokenizer.js';
import { COMMON_WORDS, FUNCTION_WORDS } from './word-lists.js';

const COMMON_STEMS = new Set([...COMMON_WORDS].map(stemToken));
const INITIALISM_LENGTHS = [3, 4, 5];
// The weight of a term that is a guess, or that repeats what another term says.
const SECONDARY_WEIGHT = 0.5;

function findStemOccurrences(words) {
  return words
    .flatMap((word) => (word.parts.length > 1 ? [...word.parts, word] : word.parts))
    .filter(({ text }) => !FUNCTION_WORDS.has(text))
    .map(({ text, start, end }) => ({ term: stemToken(text), start, end }));
}

/** Returns a `{ term, start, end }` for each stem and each alias in `text`. */
export function findTermOccurrences(text, words = tokenizeText(text)) {
  return [...findStemOccurrences(words), ...findAliasOccurrences(text, words)];
}

function countCovering(occurrences, { start, end }) {
  return occurrences.filter((other) => other.start <= start && end <= other.end).length;
}

/** Members abbreviate phrases that no alias lists: "sentinel lymph node biopsy" gives "slnb". */
function listInitialisms(words) {
  const tokens = words.flatMap((word) => word.parts.map(({ text }) => text));
  return INITIALISM_LENGTHS.flatMap((length) =>
    tokens
      .map((_token, index) => tokens.slice(index, index + length))
      .filter((phrase) => phrase.length === length)
      .filter((phrase) => phrase.every((token) => !FUNCTION_WORDS.has(token) && !isNumber(token)))
      .map((phrase) => phrase.map(([initial]) => initial).join('')),
  );
}

/**
 * Returns the distinct terms to search for. An entry is related only when it holds a term that
 * `isDistinctive`; the other terms only order the entries.
 *
 * @returns {{ term: string, weight: number, isDistinctive: boolean }[]}
 */
export function buildSearchTerms(searchText) {
  const words = tokenizeText(searchText);
  const aliases = findAliasOccurrences(searchText, words);
  const stems = findStemOccurrences(words);

  const initialismTerms = listInitialisms(words).map((initialism) => ({
    term: stemToken(initialism),
    weight: SECONDARY_WEIGHT,
    isDistinctive: false,
  }));
  const stemTerms = stems.map(({ term, ...range }) => {
    const isDistinctive = term.length > 1 && !isNumber(term) && !COMMON_STEMS.has(term);
    const isPrimary = isDistinctive && countCovering([...stems, ...aliases], range) === 1;
    return { term, weight: isPrimary ? 1 : SECONDARY_WEIGHT, isDistinctive };
  });
  const aliasTerms = aliases.map(({ term, ...range }) => ({
    term,
    weight: 1 / countCovering([...stems, ...aliases], range),
    // An alias term is # and the first name of its group: "twice daily" gives #bd.
    isDistinctive: !COMMON_WORDS.has(term.slice(1)),
  }));

  const terms = [...initialismTerms, ...stemTerms, ...aliasTerms];
  return [...new Map(terms.map((searchTerm) => [searchTerm.term, searchTerm])).values()];
}
