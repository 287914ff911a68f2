import { listWordForms, tokenizeText } from './tokenizer.js';
import { MAX_SHORT_WORD_LENGTH } from './tsquery.js';

const CANDIDATE_PREFIX_LENGTH = 4;
// The characters that folding can change into others.
const FOLDABLE_CHARACTER = String.raw`[^\0-\x7f\u2010-\u2027]`;
const LINE_WRAP_PATTERN = /[-\u00ad\u2010-\u2013][ \t]*\r?\n|\u00ad /;

/** Returns sorted, disjoint `{ start, end }` ranges that cover the same offsets. */
export function mergeRanges(ranges) {
  const merged = [];
  for (const { start, end } of ranges.toSorted((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

/** Maps `prefixLength`, a count of folded characters, to an offset in the source text. */
function findPrefixEnd(form, prefixLength) {
  let remainingLength = prefixLength;
  for (const part of form.parts ?? [form]) {
    if (remainingLength <= part.text.length) {
      const isLengthPreserved = part.text.length === part.end - part.start;
      return isLengthPreserved ? part.start + remainingLength : part.end;
    }
    remainingLength -= part.text.length;
  }
  return form.end;
}

/** Returns the distinct `{ text, isPrefix }` forms of `searchWords`. */
function listSearchForms(searchWords) {
  const forms = searchWords.flatMap((word) =>
    listWordForms(word).map(({ text, end }) => ({
      text,
      // One letter, or the "co" of "co-amoxiclav", would mark the start of many unrelated words.
      isPrefix: text.length > (end < word.end ? MAX_SHORT_WORD_LENGTH : 1),
    })),
  );
  return [...new Map(forms.map((form) => [`${form.text} ${form.isPrefix}`, form])).values()];
}

function findWordRanges(word, searchForms) {
  return listWordForms(word).flatMap((form) =>
    searchForms
      .filter(({ text, isPrefix }) => (isPrefix ? form.text.startsWith(text) : form.text === text))
      .map(({ text }) => ({ start: form.start, end: findPrefixEnd(form, text.length) })),
  );
}

/** Matches from a possible occurrence of a search form to the next whitespace. */
function buildCandidatePattern(searchForms) {
  const alternatives = searchForms.map(({ text }) => {
    const characters = text.replace(/^0\./, '').match(/[a-z0-9]/g) ?? [FOLDABLE_CHARACTER];
    return characters.slice(0, CANDIDATE_PREFIX_LENGTH).join(String.raw`[^\w\s]?`);
  });
  return new RegExp(String.raw`(?:${[FOLDABLE_CHARACTER, ...alternatives].join('|')})\S*`, 'gi');
}

function findChunkStart(text, index) {
  let start = index;
  while (start > 0 && /\S/.test(text[start - 1])) {
    start -= 1;
  }
  return start;
}

/** Returns the `{ offset, chunk }` substrings of `text` that can hold a match. */
function listCandidateChunks(text, candidatePattern) {
  // A wrapped word contains whitespace, so it would span two chunks.
  if (LINE_WRAP_PATTERN.test(text)) {
    return [{ offset: 0, chunk: text }];
  }
  return Array.from(text.matchAll(candidatePattern), (match) => {
    const offset = findChunkStart(text, match.index);
    return { offset, chunk: text.slice(offset, match.index + match[0].length) };
  });
}

/**
 * Returns a function that finds where `searchWords` match in a text. Tokenizing a page of results
 * in full would cost more than the search, so it tokenizes only the chunks that could match.
 */
export function createPrefixHighlighter(searchWords) {
  const searchForms = listSearchForms(searchWords);
  const candidatePattern = buildCandidatePattern(searchForms);

  return function findRanges(text) {
    const ranges = listCandidateChunks(text, candidatePattern).flatMap(({ offset, chunk }) =>
      tokenizeText(chunk)
        .flatMap((word) => findWordRanges(word, searchForms))
        .map(({ start, end }) => ({ start: offset + start, end: offset + end })),
    );
    return mergeRanges(ranges);
  };
}
