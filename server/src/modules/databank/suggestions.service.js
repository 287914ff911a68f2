import { parseSearchWords } from '../../search/keywords.js';
import { isSpellable, listSingleEdits, selectCorrections } from '../../search/spelling.js';
import { buildPrefixTsquery, formatLexeme } from '../../search/tsquery.js';
import { countMatches } from './search.repository.js';
import { listSimilarWords } from './vocabulary.repository.js';

const MAX_SUGGESTION_COUNT = 3;
const MAX_CHECKED_PART_COUNT = 12;
const MAX_RESPELLED_PART_COUNT = 3;
const MAX_CANDIDATE_COUNT = 20;

/** Adds to each of `items` the `matchCount` of its tsquery. */
async function addMatchCounts(db, { items, buildTsquery, categoryId }) {
  const matchCounts = await countMatches(db, { tsqueries: items.map(buildTsquery), categoryId });
  return items.map((item, index) => ({ ...item, matchCount: matchCounts[index] }));
}

function rankMatching(items) {
  return items
    .filter(({ matchCount }) => matchCount > 0)
    .sort((left, right) => left.distance - right.distance || right.matchCount - left.matchCount);
}

/** Returns the parts that match nothing, or else the rarest: an entry can hold the same typo. */
async function listSuspectParts(db, { parts, categoryId }) {
  const countedParts = await addMatchCounts(db, {
    items: parts,
    buildTsquery: ({ text }) => formatLexeme(text, { isPrefix: true }),
    categoryId,
  });
  const minMatchCount = Math.min(...countedParts.map(({ matchCount }) => matchCount));
  return countedParts
    .filter(({ matchCount }) => matchCount === minMatchCount)
    .slice(0, MAX_RESPELLED_PART_COUNT);
}

/** Returns only whole keywords of available entries, so that no removed word is disclosed. */
async function listCorrections(db, { token, categoryId }) {
  const words = await listSimilarWords(db, { token, variants: listSingleEdits(token) });
  const corrections = await addMatchCounts(db, {
    items: selectCorrections(token, words),
    buildTsquery: ({ word }) => formatLexeme(word, { isPrefix: false }),
    categoryId,
  });
  return rankMatching(corrections);
}

function respellPart(candidates, part, corrections) {
  const respellings = candidates.flatMap(({ text, distance }) =>
    corrections.map((correction) => ({
      text: text.slice(0, part.start) + correction.word + text.slice(part.end),
      distance: distance + correction.distance,
    })),
  );
  const canKeepPart = part.matchCount > 0 || corrections.length === 0;
  return [...(canKeepPart ? candidates : []), ...respellings]
    .sort((left, right) => left.distance - right.distance)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns respellings of a `searchText` that has no results. Each of them has results. */
export async function suggestSpellings(db, { searchText, categoryId }) {
  const parts = parseSearchWords(searchText)
    .flatMap((word) => word.parts)
    .filter(({ text }) => isSpellable(text));
  if (parts.length === 0 || parts.length > MAX_CHECKED_PART_COUNT) {
    return [];
  }

  const suspectParts = await listSuspectParts(db, { parts, categoryId });
  let candidates = [{ text: searchText, distance: 0 }];
  // The last part goes first, so that a replacement does not move the offsets of the others.
  for (const part of suspectParts.toReversed()) {
    const corrections = await listCorrections(db, { token: part.text, categoryId });
    candidates = respellPart(candidates, part, corrections);
  }

  const suggestions = await addMatchCounts(db, {
    items: candidates.filter(({ distance }) => distance > 0),
    buildTsquery: ({ text }) => buildPrefixTsquery(parseSearchWords(text)),
    categoryId,
  });
  return rankMatching(suggestions)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ text }) => text.trim().replaceAll(/\s+/g, ' ').toLowerCase());
}
