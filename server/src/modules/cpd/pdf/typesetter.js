// pdf-lib wraps a text in one font, and has no fallback for a missing glyph.
import {
  beginText,
  endText,
  moveText,
  setFillingColor,
  setFontAndSize,
  showText,
} from './pdf-lib.js';
import { listClusters, replaceUnprintableText, splitFontRuns } from './fonts.js';
import { memoizeFunction } from './memoize.js';

const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const WORD_PATTERN = /[^ ]* |[^ ]+/g;

const getColorOperator = memoizeFunction((color) => String(setFillingColor(color)));

export function listPrintableParagraphs(text, { style }) {
  return text
    .split(LINE_BREAK_PATTERN)
    .map((paragraph) => replaceUnprintableText(paragraph, style.fontName));
}

/** Returns functions that measure, wrap and draw text in one of STYLES. `fonts` is from embedFonts. */
export function createTypesetter(fonts) {
  function measureText(text, { fontName, size }) {
    return splitFontRuns(text, fontName).reduce(
      (width, run) => width + fonts[run.fontName].measureText(run.text) * size,
      0,
    );
  }

  function wrapParagraph(paragraph, { style, width }) {
    const lines = [''];
    let lineWidth = 0;

    function appendSegment(segment, segmentWidth) {
      if (lineWidth + segmentWidth > width) {
        lines.push('');
        lineWidth = 0;
      }
      lines[lines.length - 1] += segment;
      lineWidth += segmentWidth;
    }

    for (const word of paragraph.match(WORD_PATTERN) ?? []) {
      const wordWidth = measureText(word, style);
      if (wordWidth <= width) {
        appendSegment(word, wordWidth);
      } else {
        listClusters(word).forEach((cluster) =>
          appendSegment(cluster, measureText(cluster, style)),
        );
      }
    }
    return lines.map((line) => line.trimEnd());
  }

  function wrapText(text, { style, width }) {
    return listPrintableParagraphs(text, { style }).flatMap((paragraph) =>
      wrapParagraph(paragraph, { style, width }),
    );
  }

  /** Returns the operators that draw one result of wrapText with its baseline at `y`. */
  function buildTextOperators(text, style, { x, y }) {
    const runOperators = splitFontRuns(text, style.fontName).flatMap((run) => [
      setFontAndSize(run.fontName, style.size),
      showText(fonts[run.fontName].encodeText(run.text)),
    ]);
    return [beginText(), getColorOperator(style.color), moveText(x, y), ...runOperators, endText()];
  }

  return { measureText, wrapText, buildTextOperators };
}
