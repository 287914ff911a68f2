import measureEditDistance from 'damerau-levenshtein';

// Letters only: a dose or another number is never respelled.
const SPELLABLE_PATTERN = /^[a-z]{3,32}$/;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_SINGLE_EDIT_LENGTH = 5;
const MIN_MISSPELLED_LENGTH = 5;
const MIN_DOUBLE_EDIT_LENGTH = 8;
const MIN_INCOMPLETE_LENGTH = 6;
const MAX_ENUMERATED_LENGTH = 7;

export function isSpellable(token) {
  return SPELLABLE_PATTERN.test(token);
}

/**
 * Returns each string that is one edit from a short `token`. One edit can change most trigrams of
 * a short word (guot, gout), so that trigram similarity would miss it.
 */
export function listSingleEdits(token) {
  if (token.length > MAX_ENUMERATED_LENGTH) {
    return [];
  }
  return Array.from({ length: token.length + 1 }, (_element, index) => {
    const head = token.slice(0, index);
    const tail = token.slice(index);
    const deletion = head + tail.slice(1);
    const transposition = head + tail.charAt(1) + tail.charAt(0) + tail.slice(2);
    const insertions = ALPHABET.map((letter) => head + letter + tail);
    const substitutions = ALPHABET.map((letter) => head + letter + tail.slice(1));
    return [deletion, transposition, ...insertions, ...substitutions];
  }).flat();
}

function measureDistance(token, word) {
  const distance = measureEditDistance(token, word).steps;
  if (token.length < MIN_INCOMPLETE_LENGTH) {
    return distance;
  }
  // `token` can be incomplete, so completing it to `word` counts as one edit.
  return Math.min(distance, measureEditDistance(token, word.slice(0, token.length)).steps + 1);
}

/** Returns the `words` to suggest in place of `token`, closest first, as `{ word, distance }`. */
export function selectCorrections(token, words) {
  const maxDistance = token.length <= MAX_SINGLE_EDIT_LENGTH ? 1 : 2;
  return words
    .filter((word) => !word.startsWith(token))
    .map((word) => ({ word, distance: measureDistance(token, word) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((left, right) => left.distance - right.distance);
}

function extractConsonants(word) {
  return word
    .replaceAll('ph', 'f')
    .replaceAll(/[aeiouyh]/g, '')
    .replaceAll(/(.)\1/g, '$1');
}

/**
 * Returns whether a search may read `token` as `word` without confirmation, which is stricter than
 * selectCorrections: one edit, or two that keep the consonants ("clarythromicin").
 */
export function isMisspelling(token, word) {
  const length = Math.max(token.length, word.length);
  if (length < MIN_MISSPELLED_LENGTH || Math.abs(token.length - word.length) > 2) {
    return false;
  }
  const isLong = length >= MIN_DOUBLE_EDIT_LENGTH;
  if (!isLong && token[0] !== word[0]) {
    return false;
  }
  const { steps } = measureEditDistance(token, word);
  return (
    steps <= 1 || (steps === 2 && isLong && extractConsonants(token) === extractConsonants(word))
  );
}
