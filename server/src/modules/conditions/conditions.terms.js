import { parseSearchWords } from '../../text/search/keywords.js';
import { removeInflection } from '../../text/search/stemming.js';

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
  ['bleeding', 'haemorrhage'],
  ['infection', 'infected'],
  ['swelling', 'swollen'],
  ['lump', 'mass'],
  ['seizure', 'fit', 'convulsion'],
  ['pain', 'painful', 'ache'],
  ['stone', 'calculus', 'calculi'],
  ['overdose', 'od', 'poisoning', 'toxicity'],
  ['dependence', 'dependency', 'addiction'],
  ['allergy', 'allergic'],
  ['deficiency', 'deficient'],
  ['tendinopathy', 'tendinitis', 'tendonitis'],
  ['diabetes', 'diabetic', 'dm'],
  ['raised', 'high', 'elevated'],
  ['abnormal', 'deranged'],
  ['kidney', 'renal'],
  ['liver', 'hepatic'],
  ['heart', 'cardiac'],
  ['lung', 'pulmonary'],
  ['neonatal', 'newborn', 'neonate'],
  ['postnatal', 'postpartum'],
  ['disease', 'disorder', 'syndrome', 'problem', 'dysfunction'],
  ['bruise', 'bruising', 'bruised', 'contusion'],
  ['wound', 'laceration', 'cut'],
  ['blocked', 'blockage', 'obstruction', 'obstructed'],
  ['low', 'reduced'],
  ['stomach', 'gastric'],
  ['abdominal', 'abdomen', 'abdo', 'tummy'],
  ['eye', 'ocular'],
  ['mouth', 'oral'],
  ['spine', 'spinal'],
  ['testicle', 'testis', 'testicular'],
  ['ovary', 'ovarian'],
  ['uterus', 'uterine', 'womb'],
  ['vulva', 'vulval', 'vulvar'],
  ['pancreas', 'pancreatic'],
  ['spleen', 'splenic'],
  ['metastases', 'metastasis', 'metastatic', 'mets', 'secondaries'],
  ['tuberculosis', 'tuberculous', 'tb'],
  ['immunisation', 'vaccination', 'vaccine', 'jab'],
  ['1', 'one'],
  ['2', 'two'],
];

const DETACHED_PREFIX_PATTERN = /\b(ante|hyper|hypo|non|peri|post|pre|schizo|sub) /gi;

const KEYS_BY_STEM = new Map(
  INTERCHANGEABLE_WORDS.flatMap((words) => words.map((word) => [removeInflection(word), words[0]])),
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
