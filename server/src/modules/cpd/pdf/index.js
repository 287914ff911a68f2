// The renderer process of export.service.js. It reads JSON on stdin and writes the PDF to stdout.
import { json } from 'node:stream/consumers';
import { PDFDocument } from './pdf-lib.js';
import { buildFooterLines, generateContentLines } from './content.js';
import { embedFonts } from './embedded-fonts.js';
import { addPages } from './pages.js';
import { createTypesetter } from './typesetter.js';

const cpdLog = await json(process.stdin);

// Without timestamps in the metadata, the same records give the same bytes throughout a day.
const pdfDocument = await PDFDocument.create({ updateMetadata: false });
pdfDocument.setTitle(`CPD log: ${cpdLog.user.name}`, { showInWindowTitleBar: true });
pdfDocument.setAuthor(cpdLog.user.name);
pdfDocument.setCreator('Conferwell');
pdfDocument.setLanguage('en-GB');

const fonts = await embedFonts(pdfDocument);
const typesetter = createTypesetter(fonts);
addPages(
  { pdfDocument, fonts, typesetter },
  {
    lines: generateContentLines(typesetter, cpdLog),
    buildFooter: (pagination) => buildFooterLines(typesetter, { ...cpdLog, ...pagination }),
  },
);
process.stdout.write(await pdfDocument.save({ useObjectStreams: false, objectsPerTick: Infinity }));
