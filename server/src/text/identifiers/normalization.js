// One Arabic ligature decomposes into 18 characters, which would multiply the time to match.
const MAX_DECOMPOSITION_LENGTH = 4;

const WHITESPACE_PATTERN = /\p{White_Space}/u;
// A run of whitespace, with any invisible characters inside it, or one other character.
const SEGMENT_PATTERN = /\p{White_Space}[\p{White_Space}\p{Default_Ignorable_Code_Point}]*|./gu;
// Printable ASCII, superscripts and fractions. NFKD would turn 10⁹ into the digits 109.
const PRESERVED_CHARACTER_PATTERN = /[ -~\p{No}]/u;
// The rules test a number's shape, so any ASCII digit can replace a digit of another script.
const NON_ASCII_DIGIT_PATTERN = /(?!\d)\p{Nd}/gu;

function normalizeCharacter(character) {
  if (PRESERVED_CHARACTER_PATTERN.test(character)) {
    return character;
  }
  return character
    .normalize('NFKD')
    .slice(0, MAX_DECOMPOSITION_LENGTH)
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
export function normalizeText(text) {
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
