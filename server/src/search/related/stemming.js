import { stemmer } from 'stemmer';

// A shorter token is usually an abbreviation, whose final s is not a plural: ACS, ALS.
const MIN_STEMMED_LENGTH = 4;

function toUsSpelling(token) {
  return token
    .replaceAll(/[ao]e(?=..|a)/g, 'e')
    .replace(/(?<=...)our/, 'or')
    .replace(/(?<=....)is(?=e[drs]?$|ing$|ation)/, 'iz')
    .replace('sulph', 'sulf');
}

/** Returns one stem for the inflections of a folded token, in both UK and US spelling. */
export function stemToken(token) {
  return token.length < MIN_STEMMED_LENGTH ? token : stemmer(toUsSpelling(token));
}
