import { EMAIL_ADDRESS, HONORIFIC } from './fragments.js';
import { buildPattern } from './patterns.js';

const { raw } = String;

// No rule matches this character, so the text on either side of a mask cannot join into a match.
const MASK = '\uFFFC';

const CITATION_CODE_PATTERN = buildPattern(
  // A DOI ends where the parameters of an enclosing link start.
  raw`\b10\.\d{4,9}(?:/|%2F)[^\s,;&?|]{1,200}`,
  raw`|\b(?:ISBN(?:-1[03])?|SNOMED(?: CT)?(?: code)?|SCTID|dm\+d(?: code)?)[ :]{0,2}[\d-]{6,20}`,
  // The trial registries whose ids hold exactly ten digits.
  raw`|\b(?:(?:Chi|ChiM|ITM)CTR|jRCT)\d{10}`,
);

// A link without a scheme or "www." is recognized from its top-level domain onwards.
const LINK_PATTERN =
  /(?:https?:\/\/|mailto:|(?<!@)\bwww\.|(?<=\.(?:uk|com|org|net|gov))\/)[^\s,]+/gi;
// A redirector encodes its target again, which turns %40 into %2540.
const LINK_CHARACTER_PATTERN = /%(?:25){0,3}([2-7][\da-f])|[^]/gi;
const LINK_PART_PATTERN = buildPattern(
  EMAIL_ADDRESS,
  raw`|\b${HONORIFIC}(?: \p{L}{2,30}){1,2}`,
  raw`|\b(?:nhs|chi|mrn|nino|patient|hospital|dob|date_?of_?birth|birth_?date|postcode)`,
  raw`[_-]?(?:number|no|id)?=[\w /-]{1,20}`,
  raw`|(?<segment>[\w-]+)`,
);
const RECORD_SEGMENT_PATTERN = /^(?:nhs|chi|mrn|patient)?[_-]?(?:number|no|id)?[\d_-]+$/i;
const SLUG_NUMBER_PATTERN = /(?:^|[_-])\d{10}(?:$|[_-])/;
const PUBLICATION_SLUG_PATTERN = /pdf[_-]\d|guid(?:e|ance)|policy|leaflet|article|protocol/i;
// NICE ends the names of its documents with an id that can have ten digits.
const NICE_PATH_PATTERN = /\/(?:guidance|advice)\/[a-z-]{2,8}\d{1,6}\//i;

// The length is preserved so that sourceOffsets stays valid.
function maskText(text) {
  return MASK.repeat(text.length);
}

function maskCitationCodes(text) {
  return text.replace(CITATION_CODE_PATTERN, maskText);
}

/** True for 4857773456, nhs-4857773456 and letter-4857773456; false for guideline-pdf-4787285152. */
function isRecordSegment(segment, { isNiceLink }) {
  const isPublication = isNiceLink || PUBLICATION_SLUG_PATTERN.test(segment);
  return (
    RECORD_SEGMENT_PATTERN.test(segment) || (!isPublication && SLUG_NUMBER_PATTERN.test(segment))
  );
}

/** Masks the parts of `link` that name a document, and keeps those that can name a person. */
function maskDocumentNames(link) {
  const isNiceLink = NICE_PATH_PATTERN.test(link);
  return maskCitationCodes(link).replace(LINK_PART_PATTERN, (part, segment) =>
    segment && !isRecordSegment(segment, { isNiceLink }) ? maskText(part) : part,
  );
}

/** Decodes the ASCII escapes. linkOffsets maps each index of decodedLink to an index of link. */
function decodeLink(link) {
  const matches = [...link.matchAll(LINK_CHARACTER_PATTERN)];
  const characters = matches.map(([character, hexCode]) =>
    hexCode ? String.fromCharCode(Number.parseInt(hexCode, 16)) : character,
  );
  return { decodedLink: characters.join(''), linkOffsets: matches.map(({ index }) => index) };
}

/**
 * Percent-decodes the links in the result of normalizeText, and masks the codes and document names
 * that would look like identifiers. The returned sourceOffsets has the indexes of searchableText.
 */
export function maskCitations({ normalizedText, sourceOffsets }) {
  const offsetChunks = [];
  let previousEnd = 0;
  const decodedText = normalizedText.replace(LINK_PATTERN, (link, start) => {
    const { decodedLink, linkOffsets } = decodeLink(link);
    offsetChunks.push(
      sourceOffsets.slice(previousEnd, start),
      linkOffsets.map((offset) => sourceOffsets[start + offset]),
    );
    previousEnd = start + link.length;
    return maskDocumentNames(decodedLink);
  });
  offsetChunks.push(sourceOffsets.slice(previousEnd));

  return { searchableText: maskCitationCodes(decodedText), sourceOffsets: offsetChunks.flat() };
}
