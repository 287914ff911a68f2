import { PDFHexString } from './pdf-lib.js';
import * as fontkit from 'fontkit';
import { FONTS } from './fonts.js';

// An ASCII character, or a sequence of other characters with any spaces between them.
const SEGMENT_PATTERN = /[ -~]|[^ -~]+(?: [^ -~]+)*/g;

/** Shapes each distinct segment once, because shaping every word takes most of an export's time. */
async function embedFont(document, content) {
  const font = await document.embedFont(content, { subset: true });
  const glyphsBySegment = new Map();

  function shapeSegment(segment) {
    if (!glyphsBySegment.has(segment)) {
      const codes = font.encodeText(segment).asString();
      glyphsBySegment.set(segment, { codes, width: font.widthOfTextAtSize(segment, 1) });
    }
    return glyphsBySegment.get(segment);
  }

  const shapeText = (text) => (text.match(SEGMENT_PATTERN) ?? []).map(shapeSegment);

  return {
    ref: font.ref,
    /** Returns the width at size 1. */
    measureText: (text) => shapeText(text).reduce((sum, { width }) => sum + width, 0),
    encodeText: (text) =>
      PDFHexString.of(
        shapeText(text)
          .map(({ codes }) => codes)
          .join(''),
      ),
  };
}

/** Returns the embedded fonts by the keys of FONTS. */
export async function embedFonts(document) {
  document.registerFontkit(fontkit);
  const fonts = {};
  for (const [fontName, { content }] of Object.entries(FONTS)) {
    fonts[fontName] = await embedFont(document, content);
  }
  return fonts;
}
