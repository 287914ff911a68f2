import { buildExcerpt } from '../../text/search/excerpt.js';
import { parseSearchWords } from '../../text/search/keywords.js';
import { isNumber } from '../../text/search/tokenizer.js';
import { MAX_SHORT_WORD_LENGTH } from '../../text/search/tsquery.js';
import { isKnownWord, listMedicineCompletions, listMedicineCorrections } from './dictionary.js';
import { createMatchHighlighter } from './match-highlighter.js';
import {
  addVariants,
  canHaveVariants,
  formatClauses,
  listNameClauses,
  parseSearchText,
} from './search-words.js';

function addMedicineVariants(word) {
  if (!canHaveVariants(word) || isKnownWord(word.text)) {
    return word;
  }
  const completions = listMedicineCompletions(word.text);
  return addVariants(
    word,
    completions.length > 0 ? completions : listMedicineCorrections(word.text),
  );
}

/** A number, an abbreviation and a medicine are complete: "AF" does not match "after". */
function addPrefixClause(word) {
  const isShort = word.text.length <= MAX_SHORT_WORD_LENGTH;
  const isComplete = listNameClauses(word).some(
    ({ group }) => isShort || group.kind === 'medicine',
  );
  if (isComplete || isNumber(word.text)) {
    return word;
  }
  const clause = { kind: 'word', terms: [word.text], isPrefix: true };
  return { ...word, clauses: [...word.clauses, clause] };
}

function parseListSearch(searchText) {
  const words = parseSearchText(searchText);
  // Function words count when there are no others, because "the" is a prefix of "theophylline".
  return words.length > 0
    ? words.map(addPrefixClause).map(addMedicineVariants)
    : parseSearchWords(searchText).map(({ text }) => addPrefixClause({ text, clauses: [] }));
}

/** Returns the tsquery of every word, then one that omits common words and accepts a class. */
function buildTsqueries(words) {
  const strictClauses = words.map(({ clauses }) => clauses.filter(({ kind }) => kind !== 'class'));
  const relaxedClauses = words.filter(({ isCommon }) => !isCommon).map(({ clauses }) => clauses);
  const tsqueries = [strictClauses, relaxedClauses].map((clauseLists) =>
    clauseLists
      .map((clauses) => formatClauses(clauses.filter(({ kind }) => kind !== 'initials')))
      .join(' & '),
  );
  return [...new Set(tsqueries)].filter(Boolean);
}

/** Returns the API's SearchMatch. `findRanges(text)` returns the ranges to highlight. */
export function buildSearchMatch({ title, body }, findRanges) {
  const titleRanges = findRanges(title);
  const bodyRanges = titleRanges.length > 0 ? [] : findRanges(body);
  const excerpt = bodyRanges.length > 0 ? buildExcerpt(body, bodyRanges) : null;
  return {
    excerpt: excerpt?.text ?? null,
    highlightRanges: { title: titleRanges, excerpt: excerpt?.ranges ?? [] },
  };
}

/** Uses the first tsquery that any post matches without `filters`, so that a filter adds no post. */
async function listMatchingPage({ tsqueries, filters, listPage }) {
  const [tsquery, ...relaxedTsqueries] = tsqueries;
  const page = await listPage({ ...filters, tsquery });
  if (page.items.length > 0 || relaxedTsqueries.length === 0) {
    return page;
  }
  const unfilteredPage = await listPage({ viewerId: filters.viewerId, tsquery });
  return unfilteredPage.items.length > 0
    ? page
    : listMatchingPage({ tsqueries: relaxedTsqueries, filters, listPage });
}

/**
 * Returns a page of a list, filtered by `searchText` unless it is blank.
 *
 * @param {object} search
 * @param {{ viewerId: string }} search.filters
 * @param {(filters: object) => Promise<{ items: object[] }>} search.listPage Also takes `tsquery`.
 * @param {string} search.bodyField The field of an item from which to take its excerpt.
 */
export async function searchList({ searchText = '', filters, listPage, bodyField }) {
  if (searchText.trim() === '') {
    return listPage(filters);
  }
  const words = parseListSearch(searchText);
  if (words.length === 0) {
    return { items: [], nextCursor: null };
  }

  const page = await listMatchingPage({ tsqueries: buildTsqueries(words), filters, listPage });
  const { findRanges } = createMatchHighlighter(
    words.map((word) => ({ ...word, isCommon: false })),
  );
  const items = page.items.map((item) => ({
    ...item,
    searchMatch: buildSearchMatch({ title: item.title, body: item[bodyField] }, findRanges),
  }));
  return { ...page, items };
}
