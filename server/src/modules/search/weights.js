import { isInferred } from './search-words.js';

/**
 * @typedef {object} Statistics
 * @property {Map<string, number>} entryCounts The number of entries that hold each term.
 * @property {number} totalEntryCount
 */

// Added to totalEntryCount, so that counts in a small Data Bank have little effect on a weight.
const PRIOR_ENTRY_COUNT = 100;
const WEIGHTS = { word: 1, name: 0.7, member: 0.7, class: 0.2, variant: 0.5, initials: 0.8 };
// For a common word, or one that a name or a compound also scores.
const SECONDARY_WORD_WEIGHT = 0.4;

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function countClauseEntries({ terms }, { entryCounts }) {
  return Math.min(...terms.map((term) => entryCounts.get(term) ?? 0));
}

/** Returns the inverse document frequency, scaled to 1 for an `entryCount` of 0. */
export function computeRarity(entryCount, { totalEntryCount }) {
  return 1 - Math.log(entryCount + 1) / Math.log(totalEntryCount + PRIOR_ENTRY_COUNT);
}

/** Returns the entry count of the commonest form of `word`. */
export function countWordEntries({ clauses }, statistics) {
  const forms = clauses.filter(({ kind }) => kind !== 'class' && kind !== 'initials');
  return Math.max(0, ...forms.map((clause) => countClauseEntries(clause, statistics)));
}

function getBaseWeight(clause, word) {
  if (clause.group) {
    // A phrase can be in several name groups, and a medicine in several classes.
    return WEIGHTS[clause.kind] / word.clauses.filter(({ kind }) => kind === clause.kind).length;
  }
  const hasOtherForm = word.clauses.some((other) => other !== clause && !isInferred(other));
  const isSecondary = clause.kind === 'word' && (clause.isCommon || hasOtherForm);
  return isSecondary ? SECONDARY_WORD_WEIGHT : WEIGHTS[clause.kind];
}

/** Returns the weight that a document gains by matching `clause` of `word`. */
export function computeClauseWeight(clause, word, statistics) {
  // A rare class or variant must not outweigh the word that was typed.
  const isCapped = clause.kind === 'class' || clause.kind === 'variant';
  const entryCount = Math.max(
    countClauseEntries(clause, statistics),
    isCapped ? countWordEntries(word, statistics) : 0,
  );
  return word.boost * getBaseWeight(clause, word) * computeRarity(entryCount, statistics);
}
