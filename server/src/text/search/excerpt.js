const MAX_EXCERPT_LENGTH = 120;
// A match that ends later than this moves the excerpt's start, so that some text follows it.
const MAX_MATCH_END = 70;
const MAX_CONTEXT_LENGTH = 30;
const ELLIPSIS = '…';

function findExcerptStart(text, match) {
  if (!match || match.end <= MAX_MATCH_END) {
    return 0;
  }
  const spaceIndex = text.indexOf(' ', match.start - MAX_CONTEXT_LENGTH);
  return spaceIndex >= 0 && spaceIndex < match.start ? spaceIndex + 1 : match.start;
}

function findExcerptEnd(text, start) {
  const maxEnd = start + MAX_EXCERPT_LENGTH;
  if (text.length <= maxEnd) {
    return text.length;
  }
  const spaceIndex = text.lastIndexOf(' ', maxEnd);
  if (spaceIndex > start + MAX_MATCH_END) {
    return spaceIndex;
  }
  const splitsSurrogatePair = !text.slice(start, maxEnd).isWellFormed();
  return splitsSurrogatePair ? maxEnd - 1 : maxEnd;
}

/** Returns a one-line passage around the first of `ranges`, with the ranges relative to it. */
export function buildExcerpt(sourceText, ranges) {
  const text = sourceText.replaceAll(/[\n\r\t]/g, ' ');
  const start = findExcerptStart(text, ranges[0]);
  const end = findExcerptEnd(text, start);
  const prefix = start > 0 ? ELLIPSIS : '';
  const passage = text.slice(start, end);
  const offset = prefix.length - start;

  return {
    text: prefix + (end < text.length ? passage.replace(/[.,;:]?$/, ELLIPSIS) : passage),
    ranges: ranges
      .filter((range, index) => index === 0 || range.end <= end)
      .map((range) => ({ start: range.start + offset, end: Math.min(range.end, end) + offset })),
  };
}
