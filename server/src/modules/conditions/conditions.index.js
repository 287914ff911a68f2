import { listConditions } from '../../text/search/condition-list.js';
import { isMisspelling } from '../../text/search/spelling.js';
import { createTerm, parseTermLists } from './conditions.terms.js';

/**
 * @typedef {object} Phrase A title or an alias.
 * @property {string} code
 * @property {boolean} isTitle
 * @property {string} text The terms without separators.
 * @property {import('./conditions.terms.js').Term[]} terms
 */

const MIN_ROOT_LENGTH = 6;
const MAX_SUFFIX_LENGTH = 3;

export function joinTerms(terms) {
  return terms.map((term) => term.text).join('');
}

function listPhrases({ code, title, aliases }) {
  return [title, ...aliases].flatMap((name) =>
    parseTermLists(name).map((terms) => ({
      code,
      isTitle: name === title,
      text: joinTerms(terms),
      terms,
    })),
  );
}

function listPrefixes(token) {
  return Array.from(token, (_character, index) => token.slice(0, index + 1));
}

const phrases = listConditions().flatMap(listPhrases);

function indexPhrases(listIndexKeys) {
  const index = new Map();
  for (const phrase of phrases) {
    for (const indexKey of new Set(listIndexKeys(phrase))) {
      if (!index.has(indexKey)) {
        index.set(indexKey, []);
      }
      index.get(indexKey).push(phrase);
    }
  }
  return index;
}

const phrasesByJoinedKey = indexPhrases(({ text }) => [createTerm(text).key]);
const phrasesByTermKey = indexPhrases(({ terms }) => terms.map((term) => term.key));
const phrasesByPrefix = indexPhrases(({ terms }) =>
  terms.flatMap((term) => [...listPrefixes(term.text), ...listPrefixes(term.stem)]),
);

const indexedStems = [...new Set(phrases.flatMap(({ terms }) => terms.map((term) => term.stem)))];

/** Returns the phrases that equal terms when spaces are ignored: "hayfever", "gall stones". */
export function findEqualPhrases(terms) {
  return phrasesByJoinedKey.get(createTerm(joinTerms(terms)).key) ?? [];
}

export function findPhrasesByTerm(term) {
  return phrasesByTermKey.get(term.key) ?? [];
}

/** @returns {Set<Phrase>} The phrases that contain term, whole or as a prefix. */
export function findPhrasesByPrefix(term) {
  return new Set([...findPhrasesByTerm(term), ...(phrasesByPrefix.get(term.text) ?? [])]);
}

/** A derivative adds a prefix (microprolactinoma) or changes the suffix (dehydrated). */
function isDerivative(stem, indexedStem) {
  const root = stem.slice(0, Math.max(MIN_ROOT_LENGTH, stem.length - MAX_SUFFIX_LENGTH));
  return (
    Math.min(stem.length, indexedStem.length) >= MIN_ROOT_LENGTH &&
    (stem.endsWith(indexedStem) || indexedStem.startsWith(root))
  );
}

/** Returns the indexed terms that term may be a misspelling or a derivative of. */
export function findSimilarTerms({ stem }) {
  return indexedStems
    .filter((indexedStem) => isMisspelling(stem, indexedStem) || isDerivative(stem, indexedStem))
    .map(createTerm);
}

/** Returns the sum of the inverse document frequencies of terms, so that rare terms weigh more. */
export function sumTermWeights(terms) {
  return terms.reduce(
    (sum, term) => sum + Math.log(phrases.length / findPhrasesByTerm(term).length),
    0,
  );
}
