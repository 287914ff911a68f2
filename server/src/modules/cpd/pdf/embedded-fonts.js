import * as fontkit from 'fontkit';
import { FONTS } from './fonts.js';
import { memoizeFunction } from './memoize.js';
import { PDFHexString } from './pdf-lib.js';

// An ASCII character, or a sequence of other characters with any spaces between them.
const SEGMENT_PATTERN = /[ -~]|[^ -~]+(?: [^ -~]+)*/g;

function listSegments(text) {
  return text.match(SEGMENT_PATTERN) ?? [];
}

/** Shapes each distinct segment once, because shaping every word takes most of an export's time. */
async function embedFont(pdfDocument, content) {
  const font = await pdfDocument.embedFont(content, { subset: true });
  const measureSegment = memoizeFunction((segment) => font.widthOfTextAtSize(segment, 1));
  const encodeSegment = memoizeFunction((segment) => font.encodeText(segment).asString());

  return {
    ref: font.ref,
    /** Returns the width at size 1. */
    measureText: memoizeFunction((text) =>
      listSegments(text).reduce((width, segment) => width + measureSegment(segment), 0),
    ),
    encodeText: (text) => PDFHexString.of(listSegments(text).map(encodeSegment).join('')),
  };
}

/** Returns the embedded fonts by the keys of FONTS. */
export async function embedFonts(pdfDocument) {
  pdfDocument.registerFontkit(fontkit);
  const fonts = {};
  for (const [fontName, { content }] of Object.entries(FONTS)) {
    fonts[fontName] = await embedFont(pdfDocument, content);
  }
  return fonts;
}
