// Prefix matching for the posts that are saved on the phone. It has no stems and no aliases.
const WORD_PATTERN = /[\p{L}\p{M}]+|\d+(?:\.\d+)?/gu;
const POSSESSIVE_PATTERN = /['’]s\b/gi;
const OPTIONAL_WORDS = new Set('a an and at for in is of on or the to with'.split(' '));
const MAX_SHORT_WORD_LENGTH = 3;
const EXCERPT_LENGTH = 120;
const EXCERPT_CONTEXT_LENGTH = 30;

function foldText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the distinct words of `texts`, in lower case and without accents. */
export function listWords(...texts) {
  return [...new Set(foldText(texts.join(' ')).match(WORD_PATTERN))];
}

/** Omits OPTIONAL_WORDS unless no other word remains: "the" is a prefix of "theophylline". */
export function listSearchWords(searchText) {
  const words = listWords(searchText.replace(POSSESSIVE_PATTERN, ''));
  const requiredWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  return requiredWords.length > 0 ? requiredWords : words;
}

export function hasPrefixMatch(words, searchWords) {
  return (
    searchWords.length > 0 &&
    searchWords.every((searchWord) => words.some((word) => word.startsWith(searchWord)))
  );
}

/** Like hasPrefixMatch, but a short search word must equal a word: "af" does not match "after". */
export function hasWholeMatch(words, searchWords) {
  return (
    hasPrefixMatch(words, searchWords) &&
    searchWords.every((word) => word.length > MAX_SHORT_WORD_LENGTH || words.includes(word))
  );
}

/** Returns the `{ start, end }` of each word in `text` that starts with one of `searchWords`. */
export function findMatchRanges(text, searchWords) {
  return [...text.matchAll(WORD_PATTERN)]
    .filter(([word]) => searchWords.some((searchWord) => foldText(word).startsWith(searchWord)))
    .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));
}

/** Returns the passage of `text` at its first match, or its start. It never splits a word. */
export function buildExcerpt(text, searchWords) {
  const line = text.replace(/\s+/g, ' ');
  const [firstRange] = findMatchRanges(line, searchWords);
  const start =
    firstRange?.end > EXCERPT_LENGTH
      ? line.lastIndexOf(' ', firstRange.start - EXCERPT_CONTEXT_LENGTH) + 1
      : 0;
  const end = line.indexOf(' ', start + EXCERPT_LENGTH);
  const passage = end === -1 ? line.slice(start) : line.slice(start, end).replace(/[.,;:]?$/, '…');
  return start > 0 ? `…${passage}` : passage;
}
