const CURLY_APOSTROPHE_PATTERN = /[\u2018\u2019\u02BC]/g;

/** Replaces the apostrophes that smart punctuation types with U+0027. */
export function foldApostrophes(email) {
  return email.replaceAll(CURLY_APOSTROPHE_PATTERN, "'");
}
