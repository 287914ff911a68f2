const MIN_COPIED_WORD_COUNT = 3;

function listWords(text) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [text];
}

/**
 * True when `title` and `sourceTitle` share MIN_COPIED_WORD_COUNT consecutive words, or every word
 * of the shorter one. An edited copy can still hold the text that a moderator erases.
 */
export function isCopiedTitle(title, sourceTitle) {
  const words = listWords(title);
  const sourceWords = listWords(sourceTitle);
  const wordCount = Math.min(MIN_COPIED_WORD_COUNT, words.length, sourceWords.length);
  const sourceText = ` ${sourceWords.join(' ')} `;

  return words.some((_word, index) => {
    const phraseWords = words.slice(index, index + wordCount);
    return phraseWords.length === wordCount && sourceText.includes(` ${phraseWords.join(' ')} `);
  });
}
