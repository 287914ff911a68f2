import { findConditionByCode, listConditions } from '../../text/search/condition-list.js';
import {
  findEqualPhrases,
  findPhrasesByPrefix,
  findPhrasesByTerm,
  findSimilarTerms,
  joinTerms,
  sumTermWeights,
} from './conditions.index.js';
import { parseTermLists } from './conditions.terms.js';

const MAX_RESULT_COUNT = 20;
// Bounds the edit-distance work for one search.
const MAX_CORRECTED_TERM_COUNT = 3;
// A term that occurs in more phrases than this ("acute", "disease") is too general to match alone.
const MAX_SPECIFIC_TERM_FREQUENCY = 25;
const CODE_PATTERN = /^(?<category>[A-Z]\d{1,2})\.?(?<subcategory>\d)?\d?$/;

/** Sorts by the numbers that getRanks returns, ascending. Each later number breaks a tie. */
function sortPhrases(phrases, getRanks) {
  return phrases
    .map((phrase) => ({ phrase, ranks: getRanks(phrase) }))
    .sort((left, right) => {
      const index = left.ranks.findIndex((rank, rankIndex) => rank !== right.ranks[rankIndex]);
      return index === -1 ? 0 : left.ranks[index] - right.ranks[index];
    })
    .map(({ phrase }) => phrase);
}

function listSharedTerms(phrase, searchTerms) {
  return phrase.terms.filter((term) => searchTerms.some(({ key }) => key === term.key));
}

function findExactMatches(searchTerms) {
  const joinedText = joinTerms(searchTerms);
  return sortPhrases(findEqualPhrases(searchTerms), (phrase) => [
    phrase.text === joinedText ? 0 : 1,
    phrase.isTitle ? 0 : 1,
    phrase.code.length,
  ]);
}

function findPrefixMatches(searchTerms) {
  const [firstSet, ...otherSets] = searchTerms.map(findPhrasesByPrefix);
  const phrases = [...firstSet].filter((phrase) => otherSets.every((set) => set.has(phrase)));
  return sortPhrases(phrases, (phrase) => [
    -new Set(listSharedTerms(phrase, searchTerms).map(({ key }) => key)).size,
    phrase.terms.length <= searchTerms.length ? 0 : 1,
    phrase.isTitle ? 0 : 1,
    phrase.code.length,
    phrase.terms.length,
    phrase.text.length,
  ]);
}

// A code that the list does not subdivide (N39.0) matches its category (N39).
function findCodeMatches(searchTerms) {
  const match = CODE_PATTERN.exec(joinTerms(searchTerms).toUpperCase());
  if (!match) {
    return [];
  }

  const { category, subcategory } = match.groups;
  if (subcategory) {
    return [`${category}.${subcategory}`, category].map(findConditionByCode).filter(Boolean);
  }
  return listConditions().filter(({ code }) => code.startsWith(category));
}

function containsPhrase(searchTerms, phrase) {
  return listSharedTerms(phrase, searchTerms).length === phrase.terms.length;
}

function containsPhraseOrSpecificTerm(searchTerms, phrase) {
  const isSpecific = (term) => findPhrasesByTerm(term).length <= MAX_SPECIFIC_TERM_FREQUENCY;
  return (
    containsPhrase(searchTerms, phrase) || listSharedTerms(phrase, searchTerms).some(isSpecific)
  );
}

function appendSimilarTerms(searchTerms) {
  const unknownTerms = searchTerms.filter((term) => findPhrasesByTerm(term).length === 0);
  const similarTerms = unknownTerms.slice(0, MAX_CORRECTED_TERM_COUNT).flatMap(findSimilarTerms);
  return [...searchTerms, ...similarTerms];
}

// Finds the condition in a longer description: "suspected PE", "gout flare".
function findPartialMatches(terms, isMatch) {
  const candidates = [...new Set(terms.flatMap(findPhrasesByTerm))];
  const phrases = candidates.filter((phrase) => isMatch(terms, phrase));
  return sortPhrases(phrases, (phrase) => {
    const sharedWeight = sumTermWeights(listSharedTerms(phrase, terms));
    const coverage = sharedWeight / sumTermWeights(phrase.terms);
    return [-sharedWeight * coverage, phrase.code.length];
  });
}

/**
 * Searches codes, titles and aliases by prefix, in any word order. Misspellings and fragments of a
 * name match only when no condition matches every word of searchText.
 *
 * @returns {{ code: string, title: string }[]} Up to 20 conditions, best match first.
 */
export function searchConditions(searchText) {
  const termLists = parseTermLists(searchText);
  const [searchTerms] = termLists;
  if (searchTerms.length === 0) {
    return [];
  }

  const fullMatches = [
    ...findExactMatches(searchTerms),
    ...findCodeMatches(searchTerms),
    ...termLists.flatMap(findPrefixMatches),
  ];
  const partialMatches =
    fullMatches.length > 0
      ? findPartialMatches(searchTerms, containsPhrase)
      : findPartialMatches(appendSimilarTerms(termLists.flat()), containsPhraseOrSpecificTerm);

  const codes = new Set([...fullMatches, ...partialMatches].map(({ code }) => code));
  return [...codes].slice(0, MAX_RESULT_COUNT).map(findConditionByCode);
}
