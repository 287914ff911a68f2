import { parse } from 'node:querystring';
import { createFieldError } from '../common/errors.js';

// Spaces, dashes and the invisible formatting characters that pasted text can carry.
const SEPARATOR_PATTERN = /[\s\p{Dash}\p{Cf}]/gu;
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}]/gu;
const LINE_BREAKS_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]+/g;
// A line break inside a hyphenated word, which a space would split into two words.
const HYPHENATION_BREAK_PATTERN = /([a-z][-\u00AD\u2010])[\r\n]+(?=[a-z])/gi;

export function normalizeEmail(text) {
  return text.replaceAll(INVISIBLE_PATTERN, '').trim().toLowerCase();
}

function normalizeField(name, text) {
  switch (name) {
    case 'password':
    case 'currentPassword':
      return text;
    case 'email':
      return normalizeEmail(text);
    case 'registrationNumber':
    case 'oneTimeCode':
      return text.replaceAll(SEPARATOR_PATTERN, '').toUpperCase();
    case 'title':
      return text
        .replaceAll(HYPHENATION_BREAK_PATTERN, '$1')
        .replaceAll(LINE_BREAKS_PATTERN, ' ')
        .trim();
    default:
      return text.trim();
  }
}

function listTextEntries(fields) {
  return Object.entries(fields).filter(([, value]) => typeof value === 'string');
}

// PostgreSQL cannot store NUL, and would replace an unpaired surrogate without notice.
function assertStorableText(name, text) {
  if (text.includes('\0') || !text.isWellFormed()) {
    throw createFieldError({
      name,
      rule: 'encoding',
      message: 'must not contain a NUL character or an unpaired surrogate',
    });
  }
}

/** An empty parameter, as in `?q=&category=`, is the same as an absent one. */
export function parseQueryString(queryString) {
  return Object.fromEntries(Object.entries(parse(queryString)).filter(([, value]) => value !== ''));
}

/** Runs before validation, so that lengths and patterns apply to the text that is stored. */
export function normalizeInput({ headers, query, body = {} }, _response, next) {
  // Some clients, axios among them, label a POST without a body as a form.
  if (headers['content-length'] === '0') {
    delete headers['content-type'];
  }
  for (const [name, text] of listTextEntries(query)) {
    assertStorableText(name, text);
  }
  for (const [name, text] of listTextEntries(body)) {
    assertStorableText(name, text);
    body[name] = normalizeField(name, text);
  }
  next();
}
