import { findNames } from '../../text/search/names.js';
import { isSpellable } from '../../text/search/spelling.js';
import { stemToken } from '../../text/search/stemming.js';
import { isNumber, tokenizeText } from '../../text/search/tokenizer.js';
import { formatLexeme, MAX_SHORT_WORD_LENGTH } from '../../text/search/tsquery.js';
import { COMMON_WORDS, FUNCTION_WORDS, SYNONYMS } from '../../text/search/word-lists.js';

/**
 * @typedef {object} Clause One way in which a document can match a range of the search text.
 * @property {'word' | 'name' | 'member' | 'class' | 'variant' | 'initials'} kind
 * @property {string[]} terms A matching document holds all of them.
 * @property {boolean} [isCommon] A common clause adds to a score, but is never a match by itself.
 * @property {boolean} [isPrefix]
 * @property {string} [memberTerm] Of a class clause: the term that each member of the class has.
 * @property {import('../../text/search/name-groups.js').NameGroup} [group]
 * @property {number} start
 * @property {number} end
 *
 * @typedef {object} SearchWord A document matches it by any of its `clauses`.
 * @property {string} text
 * @property {boolean} isCommon
 * @property {Clause[]} clauses
 * @property {number} [boost] Set by rankRelatedPosts: below 1 for a word of a draft's body.
 */

const COMMON_STEMS = new Set([...COMMON_WORDS].map(stemToken));
const SYNONYM_STEMS = SYNONYMS.map((words) => [...new Set(words.map(stemToken))]);
const INITIALISM_LENGTHS = [3, 4, 5];

/** Returns whether `clause` is for a form that is neither typed nor listed. */
export function isInferred({ kind }) {
  return kind === 'variant' || kind === 'initials';
}

function isLetterOrNumber({ text }) {
  return text.length === 1 || isNumber(text);
}

/** The parts of B12 and U&E have no meaning separately, unlike those of 5mg and co-amoxiclav. */
function listTokens(word) {
  return word.parts.length > 1 && word.parts.every(isLetterOrNumber) && !isNumber(word.text)
    ? [word]
    : word.parts;
}

function buildWordClause(token) {
  const { text, start, end } = token;
  const stem = stemToken(text);
  const isCommon = isLetterOrNumber(token) || COMMON_STEMS.has(stem);
  return { kind: 'word', terms: [stem], isCommon, start, end };
}

function buildSynonymClauses({ text, start, end }) {
  const stem = stemToken(text);
  return (SYNONYM_STEMS.find((stems) => stems.includes(stem)) ?? [])
    .filter((term) => term !== stem)
    .map((term) => ({ kind: 'variant', terms: [term], start, end }));
}

/** A medicine's class is searched by name and not by member, so that no sibling matches. */
function buildNameClauses({ group, start, end }) {
  const isCommon = COMMON_WORDS.has(group.names[0].toLowerCase());
  const clauses = [
    { kind: 'name', terms: [group.term] },
    { kind: 'member', terms: group.hasMembers ? [group.memberTerm] : [] },
    { kind: 'member', terms: group.components.map(({ term }) => term) },
    ...group.classes.map(({ term, memberTerm }) => ({ kind: 'class', terms: [term], memberTerm })),
  ];
  return clauses
    .filter(({ terms }) => terms.length > 0)
    .map((clause) => ({ ...clause, group, isCommon, start, end }));
}

function listPhrases(tokens, length) {
  return tokens
    .map((_token, index) => tokens.slice(index, index + length))
    .filter((phrase) => phrase.length === length)
    .filter((phrase) => phrase.every(({ text }) => !FUNCTION_WORDS.has(text) && !isNumber(text)))
    .map((phrase) => ({
      texts: phrase.map(({ text }) => text),
      start: phrase[0].start,
      end: phrase.at(-1).end,
    }));
}

/** Matches two adjacent words that a document joins: "chicken pox" finds "chickenpox". */
function buildJoinedClause({ texts, ...range }) {
  return { kind: 'variant', terms: [stemToken(texts.join(''))], ...range };
}

/** Matches an abbreviation that no list has: "sentinel lymph node biopsy" gives "slnb". */
function buildInitialsClauses(tokens) {
  // The initials of a short search would cover all of it, and can be another word by chance.
  const isCommon = tokens.length <= Math.max(...INITIALISM_LENGTHS);
  return INITIALISM_LENGTHS.flatMap((length) => listPhrases(tokens, length)).map(
    ({ texts, ...range }) => {
      const initials = texts.map(([initial]) => initial).join('');
      return { kind: 'initials', terms: [stemToken(initials)], isCommon, ...range };
    },
  );
}

/** Returns each of `tokens` with the clauses whose range contains it. */
function assignClauses(tokens, clauses) {
  const words = tokens.map(({ text, start, end }) => ({ text, start, end, clauses: [] }));
  const indexesByStart = new Map(words.map(({ start }, index) => [start, index]));
  for (const clause of clauses) {
    for (
      let index = indexesByStart.get(clause.start);
      words[index]?.end <= clause.end;
      index += 1
    ) {
      words[index].clauses.push(clause);
    }
  }
  return words;
}

/** @returns {SearchWord[]} Omits a function word unless it is part of a name: "hepatitis A". */
export function parseSearchText(searchText) {
  const words = tokenizeText(searchText);
  const tokens = words.flatMap(listTokens);
  const compounds = words.filter((word) => listTokens(word).length > 1);
  const allClauses = [
    ...[...tokens, ...compounds]
      .filter(({ text }) => !FUNCTION_WORDS.has(text))
      .map(buildWordClause),
    ...tokens.flatMap(buildSynonymClauses),
    ...findNames(searchText, words).flatMap(buildNameClauses),
    ...listPhrases(tokens, 2).map(buildJoinedClause),
    ...buildInitialsClauses(tokens),
  ];

  return assignClauses(tokens, allClauses)
    .map((word) => ({
      ...word,
      isCommon: word.clauses.every((clause) => clause.isCommon || isInferred(clause)),
    }))
    .filter((word) => !FUNCTION_WORDS.has(word.text) || listNameClauses(word).length > 0);
}

export function listNameClauses(word) {
  return word.clauses.filter(({ kind }) => kind === 'name');
}

export function canHaveVariants({ text, isCommon }) {
  return !isCommon && text.length > MAX_SHORT_WORD_LENGTH && isSpellable(text);
}

/** Returns `word` with clauses for each of `variants`, and for the names that they are. */
export function addVariants(word, variants) {
  const { start, end } = word;
  const clauses = [...new Set(variants)].flatMap((text) => [
    // `text` can already be a stem, and stemming a stem can change it.
    ...[...new Set([text, stemToken(text)])].map((term) => ({ kind: 'variant', terms: [term] })),
    ...findNames(text, tokenizeText(text)).flatMap(buildNameClauses),
  ]);
  return {
    ...word,
    clauses: [...word.clauses, ...clauses.map((item) => ({ ...item, start, end }))],
  };
}

function formatClause({ terms, isPrefix, memberTerm }) {
  const tsquery = terms.map((term) => formatLexeme(term, { isPrefix })).join(' & ');
  // A document with a member in its title is about a sibling, even if it also names the class.
  return memberTerm ? `${tsquery} & !${formatLexeme(memberTerm)}:A` : tsquery;
}

/** Returns a tsquery that matches any of `clauses`. */
export function formatClauses(clauses) {
  const alternatives = clauses.map(formatClause);
  return `(${[...new Set(alternatives)].join(' | ')})`;
}
