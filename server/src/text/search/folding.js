// Far below the 2,046 bytes that PostgreSQL allows a lexeme, and above any real word.
const MAX_TOKEN_LENGTH = 64;

const NON_ASCII_PATTERN = /\P{ASCII}/u;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
// The German ß is often typed for β. In a German word it follows a lower-case letter.
const BETA_SUBSTITUTE_PATTERN = /(?<!\p{Ll})ß/gu;
const ASCII_TOKEN_PATTERN = /^[a-z0-9]+$/i;
// U+2044 is the slash that NFKD puts in a fraction. Without it, ½ would become 12.
const DISCARDED_CHARACTER_PATTERN = /[^\p{L}\p{N}.\u2044]/gu;

const NAMES_BY_LETTER = new Map(
  Object.entries({
    α: 'alpha',
    β: 'beta',
    γ: 'gamma',
    δ: 'delta',
    ε: 'epsilon',
    ζ: 'zeta',
    η: 'eta',
    θ: 'theta',
    ι: 'iota',
    κ: 'kappa',
    λ: 'lambda',
    μ: 'mu',
    ν: 'nu',
    ξ: 'xi',
    ο: 'omicron',
    π: 'pi',
    ρ: 'rho',
    σ: 'sigma',
    τ: 'tau',
    υ: 'upsilon',
    φ: 'phi',
    χ: 'chi',
    ψ: 'psi',
    ω: 'omega',
  }),
);

// Letters that NFKD does not decompose. Inside a token, μ is the prefix of a unit: µg, µmol.
const ASCII_BY_LETTER = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ß: 'ss',
  μ: 'u',
};

/** Replaces typographic variants with the usual character. Every offset in `text` stays valid. */
export function normalizeVariants(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text;
  }
  return text
    .replaceAll(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replaceAll(/[‘’‛′´\u02bc]/g, "'")
    .replaceAll(/[\u2010-\u2013\u2212]/g, '-')
    .replaceAll('·', '.')
    .replaceAll('º', '°')
    .replaceAll(BETA_SUBSTITUTE_PATTERN, 'β');
}

export function truncateToken(token) {
  return token.length > MAX_TOKEN_LENGTH ? [...token].slice(0, MAX_TOKEN_LENGTH).join('') : token;
}

function foldUnicodeToken(token) {
  const folded = token
    .replace(/^\./, '0.')
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(DISCARDED_CHARACTER_PATTERN, '');
  return (
    NAMES_BY_LETTER.get(folded) ??
    Array.from(folded, (letter) => ASCII_BY_LETTER[letter] ?? letter).join('')
  );
}

/** Returns the lower-case, unaccented form of one run of letters or one number. */
export function foldToken(token) {
  const isAscii = ASCII_TOKEN_PATTERN.test(token);
  return truncateToken(isAscii ? token.toLowerCase() : foldUnicodeToken(token));
}
