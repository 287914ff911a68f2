const LINE_BREAKS_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]+/g;
// A line break inside a hyphenated word, which a space would split into two words.
const HYPHENATION_BREAK_PATTERN = /([a-z][-\u00AD\u2010])[\r\n]+(?=[a-z])/gi;
const HONORIFIC_PATTERN = /^\s*(dr|prof|professor|mr|mrs|ms|miss|mx)\.?\s+/i;

/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

export function replaceLineBreaks(text) {
  return text.replace(HYPHENATION_BREAK_PATTERN, '$1').replace(LINE_BREAKS_PATTERN, ' ');
}

export function getInitials(name) {
  const initials = name
    .replace(HONORIFIC_PATTERN, '')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  const firstAndLast = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  return firstAndLast.join('').toUpperCase();
}

/** Joins the parts of a metadata line, skipping absent ones. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label, skipping absent ones. */
export function joinLabel(...parts) {
  return parts.filter(Boolean).join(', ');
}

/**
 * Splits `text` into consecutive segments. A segment that one of `ranges` covers has that `range`.
 *
 * @param {{ start: number, end: number }[]} ranges Sorted and disjoint.
 */
export function splitByRanges(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const range of ranges) {
    segments.push({ text: text.slice(offset, range.start) });
    segments.push({ text: text.slice(range.start, range.end), range });
    offset = range.end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
