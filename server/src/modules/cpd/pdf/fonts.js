import { readFileSync } from 'node:fs';
import { create as createFont } from 'fontkit';
import { FONT_SPECIFIERS } from './theme.js';

const ASCII_PATTERN = /^[ -~]*$/;

export const FONTS = Object.fromEntries(
  Object.entries(FONT_SPECIFIERS).map(([fontName, specifier]) => {
    const content = readFileSync(new URL(import.meta.resolve(specifier)));
    return [fontName, { content, font: createFont(content) }];
  }),
);

function hasGlyphs(fontName, text) {
  const { font } = FONTS[fontName];
  return [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0)));
}

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

/** Splits `text` into characters, each with its combining marks. */
export function listClusters(text) {
  return text.match(/.\p{M}*/gu) ?? [];
}

/** Replaces each visible character that neither `fontName` nor the fallback has with its code point. */
export function replaceUnprintableText(text, fontName) {
  return text
    .normalize('NFC')
    .replaceAll(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replaceAll('\t', ' ')
    .replaceAll(/[^ -~]/gu, (character) =>
      hasGlyphs(fontName, character) || hasGlyphs('fallback', character)
        ? character
        : formatCodePoint(character),
    );
}

/** Splits `text` into runs of `{ text, fontName }`, using the fallback where `fontName` has no glyph. */
export function splitFontRuns(text, fontName) {
  if (ASCII_PATTERN.test(text)) {
    return [{ text, fontName }];
  }
  const runs = [];
  for (const cluster of listClusters(text)) {
    const clusterFontName = hasGlyphs(fontName, cluster) ? fontName : 'fallback';
    // A right-to-left phrase must be one run, so a space between fallback characters joins them.
    if (clusterFontName === 'fallback' && runs.length > 1 && runs.at(-1).text === ' ') {
      runs.pop();
      runs.at(-1).text += ' ';
    }
    if (runs.at(-1)?.fontName === clusterFontName) {
      runs.at(-1).text += cluster;
    } else {
      runs.push({ text: cluster, fontName: clusterFontName });
    }
  }
  return runs;
}
