import { IDENTIFIER_RULES } from './identifiers.rules.js';

// No rule matches this character, so the text on either side of a mask cannot join into a match.
const MASK = '\uFFFC';

const DOI_PATTERN = /\b10\.\d{4,9}(?:\/|%2F)[^\s,]{1,200}/gi;
const LABELLED_CODE_PATTERN =
  /\b(?:ISBN(?:-1[03])?|SNOMED(?: CT)?(?: code)?|SCTID)[ :]{0,2}[\d-]{6,20}/gi;
const URL_PATTERN = /(?:https?:\/\/|(?<!@)\bwww\.)[^\s,]{1,2000}/gi;
const URL_SEGMENT_PATTERN = /[\w-]{1,2000}/g;

function normalizeText(text) {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/(\p{M}{4})\p{M}+/gu, '$1') // NFKC sorts a run of combining marks in quadratic time.
    .normalize('NFKC')
    .replace(/\p{Dash}/gu, '-')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim();
}

// A slug (guideline-pdf-4787285152) names a document. A numeric segment (patient/4857773456) may
// name a patient, so it stays visible to the rules.
function maskUrlSlugs(url) {
  return url.replace(URL_SEGMENT_PATTERN, (segment) => (/[a-z]/i.test(segment) ? MASK : segment));
}

function maskCitations(text) {
  return text
    .replace(DOI_PATTERN, MASK)
    .replace(LABELLED_CODE_PATTERN, MASK)
    .replace(URL_PATTERN, maskUrlSlugs);
}

/**
 * Returns at most one match for each rule, blocked kinds first. matchedText keeps the case and
 * punctuation of text, with Unicode variants of digits, dashes and spaces in their ASCII form.
 *
 * @param {string} text
 * @returns {{ kind: string, level: 'blocked' | 'warned', matchedText: string }[]}
 */
export function findIdentifiers(text) {
  const searchableText = maskCitations(normalizeText(text));

  return IDENTIFIER_RULES.flatMap(({ kind, level, patterns }) => {
    const match = patterns.map((pattern) => pattern.exec(searchableText)).find(Boolean);
    return match ? [{ kind, level, matchedText: match[0] }] : [];
  });
}
