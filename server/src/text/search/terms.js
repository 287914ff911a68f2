import { findNames } from './names.js';
import { stemToken } from './stemming.js';
import { tokenizeText } from './tokenizer.js';
import { formatLexeme } from './tsquery.js';
import { FUNCTION_WORDS } from './word-lists.js';

/** Keeps a document below the 1 MB that PostgreSQL allows a tsvector. */
export const MAX_TERM_COUNT = 3_000;
// ts_rank gives the nth occurrence of a term 1/n² of its weight, so later ones add almost nothing.
const MAX_OCCURRENCE_COUNT = 4;

/**
 * Returns a `{ term, start, end }` for each word of `text`, its stem, each listed name, and the
 * classes and components of each medicine.
 */
export function findTermOccurrences(text) {
  const words = tokenizeText(text);
  const occurrences = [];
  const addTerms = (terms, { start, end }) =>
    terms.forEach((term) => occurrences.push({ term, start, end }));

  for (const word of words) {
    const tokens = word.parts.length > 1 ? [...word.parts, word] : word.parts;
    for (const token of tokens.filter((item) => !FUNCTION_WORDS.has(item.text))) {
      const stem = stemToken(token.text);
      addTerms(stem === token.text ? [stem] : [stem, token.text], token);
    }
  }
  for (const name of findNames(text, words)) {
    const { term, classes, components } = name.group;
    addTerms([term, ...[...classes, ...components].map(({ memberTerm }) => memberTerm)], name);
  }
  return occurrences;
}

function addPosition(positionsByTerm, term, weight) {
  const positions = positionsByTerm.get(term);
  if (!positions) {
    positionsByTerm.set(term, [`1${weight}`]);
  } else if (positions.length < MAX_OCCURRENCE_COUNT) {
    positions.push(`${positions.length + 1}${weight}`);
  }
}

/**
 * Returns the search document of any post, as a tsvector literal. An occurrence in the title or a
 * tag has weight A, and any other has weight D. Positions only count the occurrences.
 *
 * @param {{ title?: string, conditionTags?: { title: string }[], bodies: string[] }} post
 */
export function buildDocument({ title = '', conditionTags = [], bodies }) {
  const textsByWeight = { A: [title, ...conditionTags.map((tag) => tag.title)], D: bodies };
  const positionsByTerm = new Map();
  for (const [weight, texts] of Object.entries(textsByWeight)) {
    for (const text of texts) {
      findTermOccurrences(text).forEach(({ term }) => addPosition(positionsByTerm, term, weight));
    }
  }
  return [...positionsByTerm]
    .slice(0, MAX_TERM_COUNT)
    .map(([term, positions]) => `${formatLexeme(term)}:${positions.join()}`)
    .join(' ');
}
