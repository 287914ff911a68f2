import { mergeRanges } from '../../text/search/highlighting.js';
import { stemToken } from '../../text/search/stemming.js';
import { findTermOccurrences } from '../../text/search/terms.js';
import { tokenizeText } from '../../text/search/tokenizer.js';

const MAX_OTHER_NAME_COUNT = 5;

/** Returns `phrase` on one line, in lower case unless it holds an abbreviation. */
function formatName(phrase) {
  const name = phrase.replaceAll(/\u00ad\s*|-\s+/g, '').replaceAll(/\s+/g, ' ');
  return /.\p{Lu}/u.test(name) ? name : name.toLowerCase();
}

function listHighlightedPhrases(result) {
  return Object.entries(result.highlightRanges).flatMap(([field, ranges]) =>
    ranges.map(({ start, end }) => result[field].slice(start, end)),
  );
}

/** Locates the matches of `words`, the result of parseSearchText, in the text of results. */
export function createMatchHighlighter(words) {
  const clauses = words
    .filter(({ isCommon }) => !isCommon)
    .flatMap((word) => word.clauses.filter(({ isCommon }) => !isCommon));
  const matchedTerms = new Set(clauses.flatMap(({ terms }) => terms));
  const prefixes = clauses.filter(({ isPrefix }) => isPrefix).flatMap(({ terms }) => terms);
  const typedStems = new Set(words.map(({ text }) => stemToken(text)));

  function findRanges(text) {
    return mergeRanges(
      findTermOccurrences(text).filter(
        ({ term }) => matchedTerms.has(term) || prefixes.some((prefix) => term.startsWith(prefix)),
      ),
    );
  }

  function isTyped(token) {
    return typedStems.has(stemToken(token.text)) || Boolean(token.parts?.every(isTyped));
  }

  /** Returns the highlighted phrases of `results` that differ from the typed words. */
  function listOtherNames(results) {
    const names = results
      .flatMap(listHighlightedPhrases)
      .filter((phrase) => !tokenizeText(phrase).every(isTyped))
      .map(formatName);
    return [...new Set(names)].slice(0, MAX_OTHER_NAME_COUNT);
  }

  return { findRanges, listOtherNames };
}
