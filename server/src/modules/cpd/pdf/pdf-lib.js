import { createRequire } from 'node:module';

// Each export loads the library, and its CommonJS build loads in half the time of its ES modules.
export const {
  beginText,
  colorString,
  endText,
  fill,
  moveText,
  PageSizes,
  PDFDocument,
  PDFHexString,
  PDFName,
  rectangle,
  setFillingColor,
  setFontAndSize,
  showText,
} = createRequire(import.meta.url)('@cantoo/pdf-lib');
