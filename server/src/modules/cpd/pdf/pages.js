import { constants as zlibConstants, deflateSync } from 'node:zlib';
import { fill, PageSizes, PDFName, rectangle, setFillingColor } from './pdf-lib.js';
import { PAGE } from './theme.js';

const [, PAGE_HEIGHT] = PageSizes.A4.map(Math.round);
const BASELINE_RATIO = 0.75;
const RULE_HEIGHT = 0.5;
// A result that is shorter than chunkSize, 16 KiB by default, retains the whole chunk.
const DEFLATE_OPTIONS = { level: zlibConstants.Z_BEST_SPEED, chunkSize: 512 };

/**
 * @typedef {object} Line A full-width strip of a page.
 * @property {number} height
 * @property {object[]} [cells] Each has a single-line `text`, and its column's other fields.
 * @property {string} [background]
 * @property {boolean} [isKeptWithNext] Prevents a page break after it.
 */

export function buildGap(height) {
  return { height };
}

export function buildRule(background) {
  return { height: RULE_HEIGHT, background };
}

/** Wraps `columns`, each `{ text, style, x, width, isRightAligned }`, side by side into Lines. */
export function buildRow(typesetter, columns) {
  const height = Math.max(...columns.map(({ style }) => style.lineHeight));
  const lines = [];
  for (const { text, style, x = 0, width = PAGE.width - x, isRightAligned } of columns) {
    typesetter.wrapText(text, { style, width }).forEach((lineText, index) => {
      lines[index] ??= { height, cells: [] };
      lines[index].cells.push({ text: lineText, style, x, width, isRightAligned });
    });
  }
  return lines;
}

function sumHeights(lines) {
  return lines.reduce((height, line) => height + line.height, 0);
}

/** Prevents a page break in the first `maxHeight` points of `lines`. */
export function keepTogether(lines, maxHeight) {
  let height = 0;
  for (const line of lines.slice(0, -1)) {
    height += line.height;
    line.isKeptWithNext = height < maxHeight;
  }
  return lines;
}

function* paginateLines(lines) {
  let pageLines = [];
  let blockLines = [];
  for (const line of lines) {
    blockLines.push(line);
    if (!line.isKeptWithNext) {
      if (sumHeights(pageLines) + sumHeights(blockLines) > PAGE.bottom - PAGE.top) {
        yield pageLines;
        pageLines = [];
      }
      pageLines.push(...blockLines);
      blockLines = [];
    }
  }
  yield pageLines;
}

/** `top` is measured from the top of the page, and PDF's `y` from its bottom. */
function buildLineOperators(typesetter, lines, top) {
  const operators = [];
  let y = PAGE_HEIGHT - top;
  for (const [index, { height, background, cells = [] }] of lines.entries()) {
    // One rectangle covers adjacent lines with the same background, because viewers show the joins.
    if (background && background !== lines[index - 1]?.background) {
      const endIndex = lines.findIndex(
        (line, lineIndex) => lineIndex > index && line.background !== background,
      );
      const fillHeight = sumHeights(lines.slice(index, endIndex === -1 ? undefined : endIndex));
      operators.push(
        setFillingColor(background),
        rectangle(PAGE.left, y - fillHeight, PAGE.width, fillHeight),
        fill(),
      );
    }
    for (const { text, style, x, width, isRightAligned } of cells) {
      const indent = isRightAligned ? width - typesetter.measureText(text, style) : 0;
      const position = { x: PAGE.left + x + indent, y: y - height * BASELINE_RATIO };
      operators.push(...typesetter.buildTextOperators(text, style, position));
    }
    y -= height;
  }
  return operators;
}

// page.pushOperators would keep every page's operators in memory until the document is saved.
function addCompressedContent({ doc: { context }, node }, operators) {
  const content = deflateSync(`${operators.join('\n')}\n`, DEFLATE_OPTIONS);
  node.addContentStream(context.register(context.stream(content, { Filter: 'FlateDecode' })));
}

/** `buildFooter({ pageNumber, pageCount })` returns the Lines at the end of a page. */
export function addPages({ pdfDocument, fonts, typesetter }, { lines, buildFooter }) {
  for (const pageLines of paginateLines(lines)) {
    const page = pdfDocument.addPage(PageSizes.A4);
    for (const [fontName, { ref }] of Object.entries(fonts)) {
      page.node.setFontDictionary(PDFName.of(fontName), ref);
    }
    addCompressedContent(page, buildLineOperators(typesetter, pageLines, PAGE.top));
  }

  const pages = pdfDocument.getPages();
  for (const [index, page] of pages.entries()) {
    const footerLines = buildFooter({ pageNumber: index + 1, pageCount: pages.length });
    addCompressedContent(page, buildLineOperators(typesetter, footerLines, PAGE.footerTop));
  }
}
