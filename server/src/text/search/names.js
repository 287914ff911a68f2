import { buildNameGroups } from './name-groups.js';
import { removeInflection } from './stemming.js';
import { tokenizeText } from './tokenizer.js';
import { AMBIGUOUS_ABBREVIATIONS } from './word-lists.js';

const MAX_UPPER_CASE_WORD_COUNT = 2;

/** Returns each token without its inflection, or in capitals when it is an ambiguous abbreviation. */
function listPhraseKeys(text, tokens) {
  // Case is not significant in a sentence without lower-case letters.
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
  const hasCompound = words.some(({ text, parts }) => text !== parts[0].text);
  return hasCompound ? [words, words.flatMap((word) => word.parts)] : [words];
}

function listPhraseSpellings(phrase) {
  const words = tokenizeText(phrase);
  const spellings = listTokenSequences(words).map((tokens) => listPhraseKeys(phrase, tokens));
  // A two-word phrase can also be written as one word: cdiff, hayfever.
  return words.length === 2
    ? [...spellings, [removeInflection(words[0].text + words[1].text)]]
    : spellings;
}

function isMedicineOrClass({ kind }) {
  return kind === 'medicine' || kind === 'class';
}

// The leading words of a phrase are also keys, with no groups unless they are a name themselves.
const groupsByPhrase = new Map();
const listedKeys = new Set();
const medicineKeys = new Set();

const nameGroups = buildNameGroups();

/** The one-word names and brands of medicines and classes, in lower case. */
export const MEDICINE_NAMES = nameGroups
  .filter(isMedicineOrClass)
  .flatMap(({ names }) => names.map((name) => name.toLowerCase()))
  .filter((name) => /^[a-z]+$/.test(name));

for (const group of nameGroups) {
  for (const keys of group.names.flatMap(listPhraseSpellings)) {
    keys.forEach((key, index) => {
      const phrase = keys.slice(0, index + 1).join(' ');
      const groups = groupsByPhrase.get(phrase) ?? [];
      const isNewName = index === keys.length - 1 && !groups.includes(group);
      groupsByPhrase.set(phrase, isNewName ? [...groups, group] : groups);
      (isMedicineOrClass(group) ? medicineKeys : listedKeys).add(key);
    });
  }
}

/** Returns whether `token` is a word of a medicine's or a class's name. */
export function isMedicineWord(token) {
  return medicineKeys.has(removeInflection(token));
}

/** Returns whether `token` is a word of any listed name. */
export function isListedWord(token) {
  return isMedicineWord(token) || listedKeys.has(removeInflection(token));
}

export function containsRange(outer, inner) {
  return outer.start <= inner.start && inner.end <= outer.end;
}

function findPhrases(text, tokens) {
  const keys = listPhraseKeys(text, tokens);
  const occurrences = [];
  tokens.forEach(({ start }, startIndex) => {
    let phrase = keys[startIndex];
    for (let index = startIndex; index < tokens.length && groupsByPhrase.has(phrase); index += 1) {
      const { end } = tokens[index];
      occurrences.push(...groupsByPhrase.get(phrase).map((group) => ({ group, start, end })));
      phrase += ` ${keys[index + 1]}`;
    }
  });
  return occurrences;
}

/** "Insulin glargine" does not name the class, and "vitamin K antagonist" not the vitamin. */
function isInsideMedicineName(occurrence, occurrences) {
  return occurrences.some(
    (other) =>
      isMedicineOrClass(other.group) &&
      containsRange(other, occurrence) &&
      !containsRange(occurrence, other) &&
      !other.group.components.includes(occurrence.group),
  );
}

/**
 * Returns a `{ group, start, end }` for each listed name in `text`. `words` is its tokenized form.
 * "AF" and "atrial fibrillation" have the same group.
 */
export function findNames(text, words) {
  const phrases = listTokenSequences(words).flatMap((tokens) => findPhrases(text, tokens));
  const occurrences = [
    ...new Map(phrases.map((item) => [`${item.start}${item.group.term}`, item])).values(),
  ];
  return occurrences.filter(
    (item) => !isMedicineOrClass(item.group) || !isInsideMedicineName(item, occurrences),
  );
}
