import { stemmer } from 'stemmer';

// A shorter token is usually an abbreviation, whose final s is not a plural: ACS, ALS.
const MIN_STEMMED_LENGTH = 4;

/** The length conditions leave short words unchanged: toe, four, rise. */
function convertToUsSpelling(token) {
  return token
    .replaceAll(/[ao]e(?=..|a)/g, 'e')
    .replace(/(?<=...)our/, 'or')
    .replace(/(?<=....)is(?=e[drs]?$|ing$|ation)/, 'iz')
    .replace('sulph', 'sulf');
}

/** Returns the Porter stem of a folded token, the same for its UK and US spellings. */
export function stemToken(token) {
  return token.length < MIN_STEMMED_LENGTH ? token : stemmer(convertToUsSpelling(token));
}

/**
 * Removes only a plural or -ing ending, for comparing names. Porter stems would equate "lactate"
 * with "lactation", and "immune" with "immunisation".
 */
export function removeInflection(token) {
  return convertToUsSpelling(token)
    .replace(/(?<=.{3})ies$/, 'y')
    .replace(/(?<=.{2}[^s])s$/, '')
    .replace(/(?<=.{4})ing$/, '');
}
