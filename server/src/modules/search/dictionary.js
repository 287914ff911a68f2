import { readFileSync } from 'node:fs';
import wordListPath from 'word-list';
import { isListedWord, MEDICINE_NAMES } from '../../text/search/names.js';
import { isMisspelling } from '../../text/search/spelling.js';

// One string takes 3 MB, and a Set of its 270,000 words would take several times that.
const ENGLISH_WORDS = `\n${readFileSync(wordListPath, 'latin1')}\n`;
// A prefix of more medicine names than this ("hydro") does not identify a medicine.
const MAX_COMPLETION_COUNT = 3;

/** Returns whether `token` is a correctly spelled word, which must never be read as another. */
export function isKnownWord(token) {
  return isListedWord(token) || ENGLISH_WORDS.includes(`\n${token}\n`);
}

export function listMedicineCompletions(prefix) {
  const names = MEDICINE_NAMES.filter((name) => name.startsWith(prefix));
  return names.length <= MAX_COMPLETION_COUNT ? names : [];
}

export function listMedicineCorrections(token) {
  return MEDICINE_NAMES.filter((name) => name[0] === token[0] && isMisspelling(token, name));
}
