import { readFileSync } from 'node:fs';
import { listConditions } from './condition-list.js';
import { removeInflection } from './stemming.js';
import { tokenizeText } from './tokenizer.js';
import { AMBIGUOUS_ABBREVIATIONS } from './word-lists.js';

const ALIASES_FILE = new URL('../../../data/search-aliases.json', import.meta.url);
const MAX_PHRASE_LENGTH = 6;
const MAX_UPPER_CASE_WORD_COUNT = 2;

/** Returns each token without its inflection, or in capitals when it is an ambiguous abbreviation. */
function listPhraseKeys(text, tokens) {
  // Capitals mark nothing in a sentence that is written wholly in them.
  const isCaseSignificant =
    /\p{Ll}/u.test(text) || text.split(' ').length <= MAX_UPPER_CASE_WORD_COUNT;
  return tokens.map((token) => {
    const isAbbreviation =
      isCaseSignificant &&
      AMBIGUOUS_ABBREVIATIONS.has(token.text) &&
      /\p{Lu}/u.test(text.slice(token.start + 1, token.end));
    return isAbbreviation ? token.text.toUpperCase() : removeInflection(token.text);
  });
}

/** A phrase can be written with joined compounds or with their parts. */
function listTokenSequences(words) {
  return [words, words.flatMap((word) => word.parts)];
}

function listPhraseSpellings(phrase) {
  const words = tokenizeText(phrase);
  const spellings = listTokenSequences(words).map((tokens) =>
    listPhraseKeys(phrase, tokens).join(' '),
  );
  // Members also join two words: cdiff, hayfever.
  return words.length === 2
    ? [...spellings, removeInflection(words[0].text + words[1].text)]
    : spellings;
}

function indexAliasGroups(groups) {
  const index = new Map();
  for (const group of groups) {
    const term = `#${group[0].toLowerCase()}`;
    for (const spelling of new Set(group.flatMap(listPhraseSpellings))) {
      index.set(spelling, [...(index.get(spelling) ?? []), term]);
    }
  }
  return index;
}

const termsByPhrase = indexAliasGroups([
  ...JSON.parse(readFileSync(ALIASES_FILE, 'utf8')),
  ...listConditions().map(({ title, aliases }) => [title, ...aliases]),
]);

const firstKeys = new Set([...termsByPhrase.keys()].map((phrase) => phrase.split(' ')[0]));

function findPhrases(text, tokens) {
  const keys = listPhraseKeys(text, tokens);
  return tokens.flatMap(({ start }, startIndex) => {
    if (!firstKeys.has(keys[startIndex])) {
      return [];
    }
    return tokens
      .slice(startIndex, startIndex + MAX_PHRASE_LENGTH)
      .flatMap(({ end }, lastOffset) => {
        const phrase = keys.slice(startIndex, startIndex + lastOffset + 1).join(' ');
        return (termsByPhrase.get(phrase) ?? []).map((term) => ({ term, start, end }));
      });
  });
}

/**
 * Returns a `{ term, start, end }` for each phrase of an alias group in `text`. The phrases of one
 * group share a term: "AF" and "atrial fibrillation" both give "#atrial fibrillation".
 */
export function findAliasOccurrences(text, words) {
  const occurrences = listTokenSequences(words).flatMap((tokens) => findPhrases(text, tokens));
  return [...new Map(occurrences.map((item) => [`${item.start}${item.term}`, item])).values()];
}
