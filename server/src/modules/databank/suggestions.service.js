import { parseSearchWords } from '../../text/search/keywords.js';
import { isMedicineWord } from '../../text/search/names.js';
import { isSpellable, selectCorrections } from '../../text/search/spelling.js';
import { buildPrefixTsquery, formatLexeme } from '../../text/search/tsquery.js';
import { listSimilarWords } from '../search/vocabulary.repository.js';
import { countMatches } from './search.repository.js';

const MAX_SUGGESTION_COUNT = 3;
// Counting stops here, and a word that this many entries hold is taken to be spelled correctly.
const MAX_MATCH_COUNT = 20;
// These three bound the work of one search.
const MAX_PART_COUNT = 12;
const MAX_RESPELLED_PART_COUNT = 3;
const MAX_CANDIDATE_COUNT = 10;

/** Adds to each of `items` the `matchCount` of its tsquery. */
async function addMatchCounts(db, { items, buildTsquery, categoryId }) {
  if (items.length === 0) {
    return [];
  }
  const tsqueries = items.map(buildTsquery);
  const matchCounts = await countMatches(db, { tsqueries, categoryId, maxCount: MAX_MATCH_COUNT });
  return items.map((item, index) => ({ ...item, matchCount: matchCounts[index] }));
}

function rankMatchingItems(items) {
  return items
    .filter(({ matchCount }) => matchCount > 0)
    .sort((left, right) => left.distance - right.distance || right.matchCount - left.matchCount);
}

/** Keeps only whole keywords of available entries, so that no removed word is disclosed. */
async function selectAvailableCorrections(db, { corrections, categoryId }) {
  const countedCorrections = await addMatchCounts(db, {
    items: corrections,
    buildTsquery: ({ word }) => formatLexeme(word),
    categoryId,
  });
  return rankMatchingItems(countedCorrections);
}

/** Returns the parts that match nothing, or else the rarest: an entry can hold the same typo. */
async function listRarestParts(db, { parts, categoryId }) {
  const countedParts = await addMatchCounts(db, {
    items: parts.filter(({ text }) => isSpellable(text)),
    buildTsquery: ({ text }) => formatLexeme(text, { isPrefix: true }),
    categoryId,
  });
  const minMatchCount = Math.min(...countedParts.map(({ matchCount }) => matchCount));
  return countedParts
    .filter(({ matchCount }) => matchCount === minMatchCount && matchCount < MAX_MATCH_COUNT)
    .slice(0, MAX_RESPELLED_PART_COUNT);
}

function applyCorrection(candidate, { word, start, end, distance }) {
  return {
    text: candidate.text.slice(0, start) + word + candidate.text.slice(end),
    distance: candidate.distance + distance,
  };
}

/** Returns each of `candidates` with each correction of `part`, closest first. */
async function respellPart(db, { candidates, part, categoryId }) {
  const { text: token, start, end } = part;
  const similarWords = await listSimilarWords(db, token);
  // One medicine is never a misspelling of another: prednisone is not prednisolone.
  const words = similarWords.filter((word) => !(isMedicineWord(token) && isMedicineWord(word)));
  const corrections = await selectAvailableCorrections(db, {
    corrections: selectCorrections(token, words),
    categoryId,
  });
  const respellings = candidates.flatMap((candidate) =>
    corrections.map((correction) => applyCorrection(candidate, { ...correction, start, end })),
  );
  const canKeepPart = part.matchCount > 0 || corrections.length === 0;
  return [...(canKeepPart ? candidates : []), ...respellings]
    .sort((left, right) => left.distance - right.distance)
    .slice(0, MAX_CANDIDATE_COUNT);
}

async function listRespelledCandidates(db, { searchText, parts, categoryId }) {
  const rarestParts = await listRarestParts(db, { parts, categoryId });
  let candidates = [{ text: searchText, distance: 0 }];
  // The last part goes first, so that a replacement does not move the offsets of the others.
  for (const part of rarestParts.toReversed()) {
    candidates = await respellPart(db, { candidates, part, categoryId });
  }
  return candidates.filter(({ distance }) => distance > 0);
}

/** Joins each pair of adjacent words in turn: "breast feeding" gives "breastfeeding". */
async function listJoinedCandidates(db, { searchText, parts, categoryId }) {
  const pairs = parts.slice(1).map(({ text, end }, index) => ({
    word: parts[index].text + text,
    start: parts[index].start,
    end,
    distance: 1,
  }));
  const corrections = await selectAvailableCorrections(db, {
    corrections: pairs.filter(({ word }) => isSpellable(word)),
    categoryId,
  });
  return corrections.map((pair) => applyCorrection({ text: searchText, distance: 0 }, pair));
}

/** Returns respellings of a `searchText` that has no results. Each of them has results. */
export async function suggestSpellings(db, { searchText, categoryId }) {
  const parts = parseSearchWords(searchText).flatMap((word) => word.parts);
  if (parts.length > MAX_PART_COUNT) {
    return [];
  }

  const search = { searchText, parts, categoryId };
  const candidates = await addMatchCounts(db, {
    items: [
      ...(await listJoinedCandidates(db, search)),
      ...(await listRespelledCandidates(db, search)),
    ],
    buildTsquery: ({ text }) => buildPrefixTsquery(parseSearchWords(text)),
    categoryId,
  });
  return rankMatchingItems(candidates)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ text }) => text.trim().replaceAll(/\s+/g, ' ').toLowerCase());
}
