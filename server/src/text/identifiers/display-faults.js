const CONTEXT_LENGTH = 16;
const MAX_QUOTED_RUN_LENGTH = 40;
const SYMBOL_PLACEHOLDER = '□';

// A PDF's Symbol font yields a private-use character for µ or ≥, a failed decoding yields U+FFFD,
// and a font without a Unicode map yields a control character.
const LOST_SYMBOL_PATTERN = /[\p{Co}\uFFFD]+|(?<=\d ?)[^\P{Cc}\s]|[^\P{Cc}\s](?= ?\d)/gu;
// Word's list bullets are private-use characters too, but carry no meaning.
const LIST_BULLET_PATTERN = /(?<=^[ \t]{0,16})[\uF076\uF0A7\uF0B7\uF0D8\uF0FC](?=\s)/gmu;

// Each run lasts until its terminator (U+202C or U+2069) or the end of the line.
const OVERRIDE_RUN_PATTERN = /\u202E[^\u202C\n]*/gu;
const EMBEDDING_RUN_PATTERN = /[\u202B\u2067][^\u202C\u2069\n]*/gu;
const RIGHT_TO_LEFT_LETTER_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

function countNumbers(text) {
  return text.match(/\p{Nd}+/gu)?.length ?? 0;
}

function findLostSymbols(text) {
  return [...text.replace(LIST_BULLET_PATTERN, '•').matchAll(LOST_SYMBOL_PATTERN)];
}

/** An override displays 52 as 25. An embedding keeps each number, but displays 5 - 10 as 10 - 5. */
function findReversedRuns(text) {
  return [
    ...[...text.matchAll(OVERRIDE_RUN_PATTERN)].filter(([run]) => countNumbers(run) > 0),
    ...[...text.matchAll(EMBEDDING_RUN_PATTERN)].filter(
      ([run]) => countNumbers(run) > 1 && !RIGHT_TO_LEFT_LETTER_PATTERN.test(run),
    ),
  ];
}

/** Returns the match between the whole words around it, in characters that display as stored. */
function buildExcerpt({ 0: match, index: start, input }) {
  const end = start + Math.min(match.length, MAX_QUOTED_RUN_LENGTH);
  const prefix = input.slice(Math.max(start - CONTEXT_LENGTH, 0), start);
  const suffix = input.slice(end, end + CONTEXT_LENGTH);
  return [
    start > CONTEXT_LENGTH ? prefix.replace(/^\S*\s/, '') : prefix,
    input.slice(start, end),
    end + CONTEXT_LENGTH < input.length ? suffix.replace(/\s\S*$/, '') : suffix,
  ]
    .join('')
    .replace(LOST_SYMBOL_PATTERN, SYMBOL_PLACEHOLDER)
    .replace(/[\p{Bidi_Control}\p{Surrogate}]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns each part of `text` that readers would not see as its author meant it.
 *
 * @returns {{ rule: 'lostSymbol' | 'reversedDigits', excerpt: string }[]}
 */
export function findDisplayFaults(text) {
  const matchesByRule = {
    lostSymbol: findLostSymbols(text),
    reversedDigits: findReversedRuns(text),
  };
  return Object.entries(matchesByRule).flatMap(([rule, matches]) =>
    [...new Set(matches.map(buildExcerpt))].map((excerpt) => ({ rule, excerpt })),
  );
}
