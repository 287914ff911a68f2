import { listWordForms, tokenizeText } from './tokenizer.js';

// Short on purpose: ALL, AS, ME, no, not and down have clinical meanings.
const STOP_WORDS = new Set(
  `an and are at be been but by for from had has have if in into is it its of on or that the their
  there these they this those to was were which with`.split(/\s+/),
);

// After one of these words, "a" names a type and is not the article.
const LETTERED_NOUNS = new Set(
  `apolipoprotein class factor flu grade group haemoglobin haemophilia hemophilia hep hepatitis
  immunoglobulin influenza lipoprotein men meningitis protein pugh stage strep streptococcus toxin
  type vit vitamin vitamins`.split(/\s+/),
);

// The tokenizer folds µg to ug.
const MICROGRAM_SYMBOLS = ['ug', 'mcg'];

function isStopWord(word, previousWord) {
  if (word.text === 'a') {
    return !LETTERED_NOUNS.has(previousWord?.parts.at(-1).text);
  }
  return word.parts.length === 1 && STOP_WORDS.has(word.text);
}

function removeStopWords(words) {
  return words
    .filter((word, index) => !isStopWord(word, words[index - 1]))
    .map((word) => ({ ...word, parts: word.parts.filter(({ text }) => !STOP_WORDS.has(text)) }));
}

/** Returns the distinct keywords under which `text` is indexed. */
export function extractKeywords(text) {
  const keywords = removeStopWords(tokenizeText(text))
    .flatMap(listWordForms)
    .flatMap((form) => (MICROGRAM_SYMBOLS.includes(form.text) ? MICROGRAM_SYMBOLS : form.text));
  return [...new Set(keywords)];
}

/** Returns the two keyword columns of an entry. The advice adds no keyword. */
export function buildKeywordColumns({ title, queryBody, conditionTags }) {
  const texts = [title, queryBody, ...conditionTags.map((tag) => tag.title)];
  return {
    titleKeywords: extractKeywords(title),
    keywords: [...new Set(texts.flatMap(extractKeywords))],
  };
}

/**
 * Returns the words that a search must match. Stop-words count only when there are no other words,
 * because "the" is also a prefix of "theophylline". A compound of stop-words has no `parts`.
 */
export function parseSearchWords(searchText) {
  const words = tokenizeText(searchText);
  const contentWords = removeStopWords(words);
  return contentWords.length > 0 ? contentWords : words;
}
