import { parseSearchWords } from '../../text/search/keywords.js';
import { removeInflection } from '../../text/search/stemming.js';
import { SYNONYMS } from '../../text/search/word-lists.js';

/**
 * @typedef {object} Term
 * @property {string} text A token, as the tokenizer folds it.
 * @property {string} stem The same for UK and US spellings, and for singular and plural.
 * @property {string} key The same for interchangeable words as well.
 */

// These are interchangeable in a condition's name, though not synonyms in running text.
const INTERCHANGEABLE_WORDS = [
  ['cancer', 'ca', 'carcinoma', 'adenocarcinoma', 'malignancy', 'tumour', 'neoplasm'],
  ['fracture', 'fractured', 'broken', 'fx'],
  ['dislocation', 'dislocated'],
  ['sprain', 'sprained'],
  ['tear', 'torn', 'rupture', 'ruptured'],
  ['perforation', 'perforated'],
  ['infection', 'infected'],
  ['lump', 'mass'],
  ['seizure', 'fit', 'convulsion'],
  ['pain', 'painful', 'ache'],
  ['overdose', 'od', 'poisoning', 'toxicity'],
  ['dependence', 'dependency', 'addiction'],
  ['allergy', 'allergic'],
  ['deficiency', 'deficient'],
  ['diabetes', 'diabetic', 'dm'],
  ['neonatal', 'newborn', 'neonate'],
  ['postnatal', 'postpartum'],
  ['disease', 'disorder', 'syndrome', 'problem', 'dysfunction'],
  ['bruise', 'bruising', 'bruised', 'contusion'],
  ['wound', 'laceration', 'cut'],
  ['low', 'reduced'],
  ['mouth', 'oral'],
  ['tuberculosis', 'tuberculous', 'tb'],
  ['immunisation', 'vaccination', 'vaccine', 'jab'],
  ['1', 'one'],
  ['2', 'two'],
];

const DETACHED_PREFIX_PATTERN = /\b(ante|hyper|hypo|non|peri|post|pre|schizo|sub) /gi;

const KEYS_BY_STEM = new Map(
  [...SYNONYMS, ...INTERCHANGEABLE_WORDS].flatMap((words) =>
    words.map((word) => [removeInflection(word), words[0]]),
  ),
);

/** @returns {Term} */
export function createTerm(token) {
  const stem = removeInflection(token);
  return { text: token, stem, key: KEYS_BY_STEM.get(stem) ?? stem };
}

/**
 * Returns the terms of text with its compounds joined (preeclampsia) and, if it has a compound,
 * split as well (pre, eclampsia).
 *
 * @returns {Term[][]}
 */
export function parseTermLists(text) {
  const words = parseSearchWords(text.replace(DETACHED_PREFIX_PATTERN, '$1-'));
  const parts = words.flatMap((word) => word.parts);
  const tokenLists = parts.length > words.length ? [words, parts] : [words];
  return tokenLists.map((tokens) => tokens.map((token) => createTerm(token.text)));
}
