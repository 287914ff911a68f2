import { stemmer } from 'stemmer';

// A shorter token is usually an abbreviation, whose final s is not a plural: ACS, ALS.
const MIN_STEMMED_LENGTH = 4;
// The endings by which Porter stems of one clinical root differ: asthma and asthmat(ic), allergi and
// allerg(ic), pregnant and pregnanc(y), psychosi(s) and psychot(ic).
const ROOT_ENDING_PATTERN = /(?<=.{4})(?:ia|i|(?<=m)at?|(?<=[opy])(?:si|t)|(?<=[ae]n)[ct]|ist)$/;
const MAX_CACHE_SIZE = 50_000;

/** Caches the results of `convertToken`, which is half of the cost of indexing a post. */
function memoizeConversion(convertToken) {
  const cache = new Map();
  return (token) => {
    let result = cache.get(token);
    if (result === undefined) {
      if (cache.size === MAX_CACHE_SIZE) {
        cache.clear();
      }
      result = convertToken(token);
      cache.set(token, result);
    }
    return result;
  };
}

/** The length conditions leave short words unchanged: toe, four, rise. */
function convertToUsSpelling(token) {
  return token
    .replaceAll(/[ao]e(?=..|a)/g, 'e')
    .replace(/(?<=...)our/, 'or')
    .replace(/(?<=....)is(?=e[drs]?$|ing$|ation)/, 'iz')
    .replace('sulph', 'sulf');
}

/** Returns the stem of a folded token, the same for its UK and US spellings. */
export const stemToken = memoizeConversion((token) => {
  if (token.length < MIN_STEMMED_LENGTH) {
    return token;
  }
  return stemmer(convertToUsSpelling(token)).replace(ROOT_ENDING_PATTERN, '');
});

/**
 * Removes only a plural or -ing ending, for comparing names. Porter stems would equate "lactate"
 * with "lactation", and "immune" with "immunisation".
 */
export const removeInflection = memoizeConversion((token) =>
  convertToUsSpelling(token)
    .replace(/(?<=.{3})ies$/, 'y')
    .replace(/(?<=.{2}[^s])s$/, '')
    .replace(/(?<=.{4})ing$/, ''),
);
