import measureEditDistance from 'damerau-levenshtein';

// Letters only: a dose or another number is never respelled.
const SPELLABLE_PATTERN = /^[a-z]{3,32}$/;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_SINGLE_EDIT_LENGTH = 5;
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
  // The member may still be typing, so completing the word counts as one edit.
  return Math.min(distance, measureEditDistance(token, word.slice(0, token.length)).steps + 1);
}

/** Returns the `words` that `token` could be a misspelling of, as `{ word, distance }`. */
export function selectCorrections(token, words) {
  const maxDistance = token.length <= MAX_SINGLE_EDIT_LENGTH ? 1 : 2;
  return words
    .filter((word) => !word.startsWith(token))
    .map((word) => ({ word, distance: measureDistance(token, word) }))
    .filter(({ distance }) => distance <= maxDistance)
    .sort((left, right) => left.distance - right.distance);
}
