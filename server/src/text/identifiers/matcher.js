import { maskCitations } from './citations.js';
import { normalizeText } from './normalization.js';
import { IDENTIFIER_RULES } from './rules.js';

/** matchAll copies `pattern`, and V8 compiles the copy again after a few garbage collections. */
function listMatches(pattern, text) {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}

/** Returns the disjoint `{ start, end, hint }` ranges that a rule matches, in text order. */
function findRuleRanges({ patterns, hintsByPatternName = {} }, searchableText) {
  const matchedFlags = new Uint8Array(searchableText.length);
  const ranges = [];
  for (const [patternName, pattern] of Object.entries(patterns)) {
    for (const { 0: match, index: start } of listMatches(pattern, searchableText)) {
      const end = start + match.length;
      if (!matchedFlags.subarray(start, end).includes(1)) {
        matchedFlags.fill(1, start, end);
        ranges.push({ start, end, hint: hintsByPatternName[patternName] });
      }
    }
  }
  return ranges.sort((left, right) => left.start - right.start);
}

/**
 * Returns every distinct match, blocked kinds first. matchedText is a substring of text.
 *
 * @param {string} text
 * @returns {{ kind: string, level: 'blocked' | 'warned', matchedText: string, hint?: string }[]}
 */
export function findIdentifiers(text) {
  const { searchableText, sourceOffsets } = maskCitations(normalizeText(text));

  return IDENTIFIER_RULES.flatMap((rule) => {
    const matches = findRuleRanges(rule, searchableText).map(({ start, end, hint }) => ({
      kind: rule.kind,
      level: rule.level,
      matchedText: text.slice(sourceOffsets[start], sourceOffsets[end]),
      hint,
    }));
    return [...new Map(matches.map((match) => [match.matchedText, match])).values()];
  });
}
