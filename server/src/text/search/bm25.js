import { findTermOccurrences } from './terms.js';
import { tokenizeText } from './tokenizer.js';

// BM25's usual k1 and b.
const SATURATION = 1.2;
const LENGTH_NORMALIZATION = 0.75;
// Weights are stored as smallint.
const WEIGHT_SCALE = 1000;

// A fixed typical length stands in for the average, so that no weight depends on other entries.
const FIELDS = [
  { name: 'title', boost: 2, typicalWordCount: 10 },
  { name: 'tagText', boost: 2, typicalWordCount: 4 },
  { name: 'queryBody', boost: 1, typicalWordCount: 60 },
  { name: 'adviceBody', boost: 1, typicalWordCount: 60 },
];

// Bounds the work of one search. The terms left out are the commonest, which weigh least.
const POSTING_BUDGET = 50_000;
// Below this count, a term's share of the entries says little about how common the word is.
const MIN_COMMON_ENTRY_COUNT = 100;

/** Returns the BM25F term-frequency component of each term of an entry, as `{ term, weight }`. */
export function computeTermWeights(textsByField) {
  const frequencies = new Map();
  for (const { name, boost, typicalWordCount } of FIELDS) {
    const words = tokenizeText(textsByField[name]);
    const lengthFactor = 1 + LENGTH_NORMALIZATION * (words.length / typicalWordCount - 1);
    for (const { term } of findTermOccurrences(textsByField[name], words)) {
      frequencies.set(term, (frequencies.get(term) ?? 0) + boost / lengthFactor);
    }
  }
  return [...frequencies].map(([term, frequency]) => ({
    term,
    weight: Math.ceil((WEIGHT_SCALE * frequency) / (frequency + SATURATION)),
  }));
}

function applyEntryCount(searchTerm, entryCount, totalEntryCount) {
  const inverseFrequency = Math.log((totalEntryCount + 1) / (entryCount + 0.5));
  const isCommon = entryCount > Math.max(MIN_COMMON_ENTRY_COUNT, totalEntryCount / 2);
  return {
    term: searchTerm.term,
    weight: searchTerm.weight * inverseFrequency,
    isDistinctive: searchTerm.isDistinctive && !isCommon,
    entryCount,
  };
}

/**
 * Returns the terms to score, with weights that favour the rare ones.
 *
 * @param {{ term: string, entryCount: number, totalEntryCount: number }[]} termCounts
 */
export function selectScoredTerms(searchTerms, termCounts) {
  const searchTermsByTerm = new Map(searchTerms.map((searchTerm) => [searchTerm.term, searchTerm]));
  const rankedTerms = termCounts
    .map(({ term, entryCount, totalEntryCount }) =>
      applyEntryCount(searchTermsByTerm.get(term), entryCount, totalEntryCount),
    )
    .sort((left, right) => right.isDistinctive - left.isDistinctive || right.weight - left.weight);

  const scoredTerms = [];
  let postingCount = 0;
  for (const term of rankedTerms) {
    postingCount += term.entryCount;
    if (postingCount > POSTING_BUDGET && scoredTerms.length > 0) {
      break;
    }
    scoredTerms.push(term);
  }
  return scoredTerms;
}
