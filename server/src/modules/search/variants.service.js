import { isListedWord, isMedicineWord } from '../../text/search/names.js';
import { isMisspelling } from '../../text/search/spelling.js';
import { stemToken } from '../../text/search/stemming.js';
import { isKnownWord, listMedicineCompletions, listMedicineCorrections } from './dictionary.js';
import { addVariants, canHaveVariants } from './search-words.js';
import { countEntriesByTerm, listCompletions, listSimilarWords } from './vocabulary.repository.js';

// Bounds the vocabulary lookups of one search. The rarest words are looked up.
const MAX_LOOKUP_COUNT = 4;
// A word that this many entries hold is taken to be spelled correctly.
const MIN_CORRECT_ENTRY_COUNT = 10;

async function listCorrections(db, token) {
  const similarWords = await listSimilarWords(db, token);
  return [
    ...listMedicineCorrections(token),
    ...similarWords.filter((word) => isMisspelling(token, word)),
  ];
}

async function listVariants(db, { text, entryCount, isLast }) {
  const isKnown = isKnownWord(text);
  if (isKnown && (entryCount > 0 || isMedicineWord(text))) {
    return [];
  }
  // An English word can be short for a medicine ("gent"), unless it is in a listed name ("pain").
  const medicineCompletions = isListedWord(text) ? [] : listMedicineCompletions(text);
  // A known word can be incomplete if it is the last word.
  const otherCompletions = isKnown && !isLast ? [] : await listCompletions(db, text);
  const completions = [...medicineCompletions, ...otherCompletions];
  const isCorrect = isKnown || entryCount >= MIN_CORRECT_ENTRY_COUNT;
  return completions.length > 0 || isCorrect ? completions : listCorrections(db, text);
}

/** Returns `words` with clauses for the words that each can be a prefix or a misspelling of. */
export async function expandSearchWords(db, words) {
  const texts = [...new Set(words.filter(canHaveVariants).map(({ text }) => text))];
  const entryCounts = await countEntriesByTerm(db, texts.map(stemToken));
  const rarestWords = texts
    .map((text) => ({
      text,
      entryCount: entryCounts.get(stemToken(text)) ?? 0,
      isLast: text === texts.at(-1),
    }))
    .sort((left, right) => left.entryCount - right.entryCount)
    .slice(0, MAX_LOOKUP_COUNT);

  const variantsByText = new Map();
  for (const word of rarestWords) {
    variantsByText.set(word.text, await listVariants(db, word));
  }
  return words.map((word) => addVariants(word, variantsByText.get(word.text) ?? []));
}
