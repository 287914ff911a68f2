import { foldToken, normalizeVariants, truncateToken } from './folding.js';

/**
 * @typedef {object} Part A run of letters, or a number.
 * @property {string} text The folded form.
 * @property {number} start The UTF-16 offset in the source text.
 * @property {number} end Exclusive.
 *
 * @typedef {Part & { parts: Part[], possessive?: Part }} Word `text` is the joined form.
 *   "Non-Hodgkin's" has the text "nonhodgkins", the parts "non" and "hodgkin", and the possessive
 *   "hodgkins".
 */

const LETTER = String.raw`[[\p{L}\p{Nl}]--\p{Script=Greek}]`;
const PART_PATTERN = new RegExp(
  [
    // Letters, with their accents and any invisible characters between them. Mu starts a unit: μg.
    String.raw`[μΜ]?${LETTER}[${LETTER}\p{M}\p{Cf}]*(?<!\p{Cf})`,
    // Greek letters form their own part: TNFα.
    String.raw`\p{Script=Greek}[\p{Script=Greek}\p{M}]*`,
    // 25, 50,000 and 2.5.
    String.raw`(?:\d{1,3}(?:,\d{3})+(?!\d)|\p{Nd}+)(?:\.\p{Nd}+)*`,
    // .5, unless the full stop ends a sentence.
    String.raw`(?<![\p{L}\p{N}\p{Pe}.%])\.\d+`,
    // Superscripts, subscripts and fractions.
    String.raw`\p{No}+`,
  ].join('|'),
  'gv',
);

const NUMBER_PATTERN = /^\p{N}/u;
const APOSTROPHE_PATTERN = /^['`]$/;
const CONNECTOR_PATTERN = /^[-&]$/;
// A hyphen or soft hyphen at the end of a line, as in text copied from a PDF.
const LINE_WRAP_PATTERN = /^(?:-[ \t]*\r?\n|\u00ad[ \t]*\r?\n|\u00ad)[ \t]*$/;
const INITIALS_SEPARATOR_PATTERN = /^[./+]$/;
const CLITICS = new Set(['s', 't', 'd', 'm', 'll', 're', 've']);

export function isNumber(token) {
  return NUMBER_PATTERN.test(token);
}

function listParts(text) {
  return Array.from(text.matchAll(PART_PATTERN), (match) => ({
    text: foldToken(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter((part) => part.text !== '');
}

function isSameWord(previousPart, separator, part) {
  // Joining two numbers would make a third: 2-5 mg is not 25 mg, and 10⁹ is not 109.
  if (isNumber(previousPart.text) && isNumber(part.text)) {
    return false;
  }
  // i.v., V/Q and U+E are one word each, and digoxin/amiodarone is two.
  if (INITIALS_SEPARATOR_PATTERN.test(separator)) {
    return [previousPart, part].every(({ text }) => text.length === 1 && !isNumber(text));
  }
  if (LINE_WRAP_PATTERN.test(separator)) {
    return !isNumber(previousPart.text) && !isNumber(part.text);
  }
  return (
    separator === '' || CONNECTOR_PATTERN.test(separator) || APOSTROPHE_PATTERN.test(separator)
  );
}

function appendPart(word, separator, part) {
  word.text = truncateToken(word.text + part.text);
  word.end = part.end;
  // The s of "Crohn's" is not a part, so that the word also matches "Crohn".
  if (APOSTROPHE_PATTERN.test(separator) && CLITICS.has(part.text)) {
    const { text, start } = word.parts.at(-1);
    word.possessive = { text: text + part.text, start, end: part.end };
  } else {
    word.parts.push(part);
  }
}

/**
 * Splits text into words, in linear time. Stop-words are included.
 *
 * @returns {Word[]}
 */
export function tokenizeText(sourceText) {
  const text = normalizeVariants(sourceText);
  const words = [];
  for (const part of listParts(text)) {
    const word = words.at(-1);
    const separator = text.slice(word?.end, part.start);
    if (word && isSameWord(word.parts.at(-1), separator, part)) {
      appendPart(word, separator, part);
    } else {
      words.push({ text: part.text, start: part.start, end: part.end, parts: [part] });
    }
  }
  return words;
}

/** Returns the parts, the possessive and the joined form of `word`. */
export function listWordForms(word) {
  const shorterForms = [...word.parts, word.possessive].filter(
    (form) => form && form.text !== word.text,
  );
  return [...shorterForms, word];
}
