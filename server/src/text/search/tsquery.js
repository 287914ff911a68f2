import { isNumber } from './tokenizer.js';

export const MAX_SHORT_WORD_LENGTH = 3;

/** Quotes `term` for a tsquery or tsvector literal. No term contains a backslash. */
export function formatLexeme(term, { isPrefix = false } = {}) {
  return `'${term.replaceAll("'", "''")}'${isPrefix ? ':*' : ''}`;
}

function formatWord(word, minPrefixLength) {
  const joinedForm = formatLexeme(word.text, { isPrefix: word.text.length >= minPrefixLength });
  if (word.parts.every((part) => part.text === word.text)) {
    return joinedForm;
  }

  const parts = word.parts.map((part) => {
    // A number with its unit attached is complete: 5mg does not match 50 mg.
    const isComplete = isNumber(part.text) && part.end < word.end;
    return formatLexeme(part.text, {
      isPrefix: !isComplete && part.text.length >= minPrefixLength,
    });
  });
  return `(${parts.join(' & ')} | ${joinedForm})`;
}

function formatWords(words, minPrefixLength) {
  return [...new Set(words.map((word) => formatWord(word, minPrefixLength)))].join(' & ');
}

/** Returns a tsquery in which every word is a prefix, by all its parts or by its joined form. */
export function buildPrefixTsquery(words) {
  return formatWords(words, 1);
}

/** Like buildPrefixTsquery, but short words must match whole: "AF" does not match "after". */
export function buildStrictTsquery(words) {
  return formatWords(words, MAX_SHORT_WORD_LENGTH + 1);
}
