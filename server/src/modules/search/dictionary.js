import { readFileSync } from 'node:fs';
import wordListPath from 'word-list';
import { isListedWord, MEDICINE_NAMES } from '../../text/search/names.js';
import { isMisspelling } from '../../text/search/spelling.js';

// The sorted list as one string for each pair of first letters. A Set would take 20 MB, not 3 MB.
const wordsByPrefix = new Map(
  Array.from(
    `\n${readFileSync(wordListPath, 'latin1')}`.matchAll(/\n(..).*(?:\n\1.*)*/g),
    ([words, prefix]) => [prefix, `${words}\n`],
  ),
);
// A prefix of more medicine names than this ("hydro") does not identify a medicine.
const MAX_COMPLETION_COUNT = 3;

export function isEnglishWord(token) {
  return (wordsByPrefix.get(token.slice(0, 2)) ?? '').includes(`\n${token}\n`);
}

/** Returns whether `token` is a correctly spelled word, which must never be read as another. */
export function isKnownWord(token) {
  return isListedWord(token) || isEnglishWord(token);
}

export function listMedicineCompletions(prefix) {
  const names = MEDICINE_NAMES.filter((name) => name.startsWith(prefix));
  return names.length <= MAX_COMPLETION_COUNT ? names : [];
}

export function listMedicineCorrections(token) {
  return MEDICINE_NAMES.filter((name) => name[0] === token[0] && isMisspelling(token, name));
}
