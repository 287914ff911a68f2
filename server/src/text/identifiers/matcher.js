import { IDENTIFIER_RULES } from './rules.js';

// No rule matches this character, so the text on either side of a mask cannot join into a match.
const MASK = '\uFFFC';

const WHITESPACE_PATTERN = /\p{White_Space}/u;
// A run of whitespace, with any invisible characters inside it, or one other character.
const SEGMENT_PATTERN = /\p{White_Space}[\p{White_Space}\p{Default_Ignorable_Code_Point}]*|./gu;
// Printable ASCII, superscripts and fractions. NFKD would turn 10⁹ into the digits 109.
const PRESERVED_CHARACTER_PATTERN = /[ -~\p{No}]/u;
// The rules test a number's shape, so any ASCII digit can replace a digit of another script.
const NON_ASCII_DIGIT_PATTERN = /(?!\d)\p{Nd}/gu;

const DOI_PATTERN = /\b10\.\d{4,9}(?:\/|%2F)[^\s,;]{1,200}/gi;
const LABELLED_CODE_PATTERN =
  /\b(?:ISBN(?:-1[03])?|SNOMED(?: CT)?(?: code)?|SCTID|dm\+d(?: code)?)[ :]{0,2}[\d-]{6,20}/gi;
// The trial registries whose ids hold exactly ten digits.
const TRIAL_ID_PATTERN = /\b(?:Chi|ChiM|ITM)CTR\d{10}|\bjRCT\d{10}/gi;
const URL_PATTERN = /(?:https?:\/\/|(?<!@)\bwww\.)[^\s,]{1,2000}/gi;
const URL_SEGMENT_PATTERN = /[\w-]{1,2000}/g;
const RECORD_SEGMENT_PATTERN = /^(?:nhs|chi|mrn|patient)?[_-]?(?:number|no|id)?[\d_-]{1,2000}$/i;

function normalizeCharacter(character) {
  if (PRESERVED_CHARACTER_PATTERN.test(character)) {
    return character;
  }
  return character
    .normalize('NFKD')
    .replace(/[\p{Default_Ignorable_Code_Point}\p{M}]/gu, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(NON_ASCII_DIGIT_PATTERN, '1');
}

function normalizeSegment(segment) {
  if (!WHITESPACE_PATTERN.test(segment)) {
    return normalizeCharacter(segment);
  }
  return segment.includes('\n') ? '\n' : ' ';
}

/** sourceOffsets maps each index of normalizedText, and its length, to an index of text. */
function normalizeText(text) {
  let normalizedText = '';
  const sourceOffsets = [];
  for (const { 0: segment, index } of text.matchAll(SEGMENT_PATTERN)) {
    normalizedText += normalizeSegment(segment);
    while (sourceOffsets.length < normalizedText.length) {
      sourceOffsets.push(index);
    }
  }
  sourceOffsets.push(text.length);
  return { normalizedText, sourceOffsets };
}

// The length is preserved so that sourceOffsets stays valid.
function maskText(text) {
  return MASK.repeat(text.length);
}

// A slug (guideline-pdf-4787285152) names a document. A record number (patient/4857773456,
// nhs-4857773456) may name a patient, so it stays visible to the rules.
function maskUrlSlugs(url) {
  return url.replace(URL_SEGMENT_PATTERN, (segment) =>
    RECORD_SEGMENT_PATTERN.test(segment) ? segment : maskText(segment),
  );
}

function maskCitations(text) {
  return text
    .replace(DOI_PATTERN, maskText)
    .replace(LABELLED_CODE_PATTERN, maskText)
    .replace(TRIAL_ID_PATTERN, maskText)
    .replace(URL_PATTERN, maskUrlSlugs);
}

/**
 * Returns at most one match for each rule, blocked kinds first. matchedText is a substring of text.
 *
 * @param {string} text
 * @returns {{ kind: string, level: 'blocked' | 'warned', matchedText: string }[]}
 */
export function findIdentifiers(text) {
  const { normalizedText, sourceOffsets } = normalizeText(text);
  const searchableText = maskCitations(normalizedText);

  return IDENTIFIER_RULES.flatMap(({ kind, level, patterns }) => {
    const match = Object.values(patterns)
      .map((pattern) => pattern.exec(searchableText))
      .find(Boolean);
    if (!match) {
      return [];
    }

    const start = sourceOffsets[match.index];
    const end = sourceOffsets[match.index + match[0].length];
    return [{ kind, level, matchedText: text.slice(start, end) }];
  });
}
