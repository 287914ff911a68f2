import { buildGap, buildRow, buildRule, keepTogether } from './pages.js';
import {
  CODE_POINT_NOTE,
  DECLARATION,
  DOCUMENT_TITLE,
  formatDate,
  formatTopic,
  listActivityFields,
  listIdentityFields,
  listReflectionFields,
  listTotalFields,
} from './texts.js';
import { COLORS, PAGE, STYLES } from './theme.js';
import { listPrintableParagraphs } from './typesetter.js';

const LABEL_WIDTH = 112;
const PAGE_NUMBER_WIDTH = 90;
const TOTAL_OFFSETS = [16, 180, 344];
const ACTIVITY_OFFSETS = [0, LABEL_WIDTH, 272, 392];
// A taller record can continue on the next page.
const MAX_UNBROKEN_HEIGHT = 260;

/** Places each label to the left of its text. */
function buildFieldList(typesetter, fields, style) {
  return fields.flatMap(([label, text]) => [
    buildGap(4),
    ...buildRow(typesetter, [
      { text: label, style: STYLES.caption, width: LABEL_WIDTH },
      { text, style, x: LABEL_WIDTH },
    ]),
  ]);
}

/** Places each label above its text, in columns that start at `offsets`. */
function buildFieldColumns(typesetter, fields, { offsets, style }) {
  const labels = fields.map(([text], index) => ({
    text,
    style: STYLES.caption,
    x: offsets[index],
  }));
  const values = fields.map(([, text], index) => ({ text, style, x: offsets[index] }));
  return [...buildRow(typesetter, labels), ...buildRow(typesetter, values)];
}

function buildParagraph(typesetter, text, style) {
  return buildRow(typesetter, [{ text, style }]);
}

function buildSummary(typesetter, cpdLog) {
  const totalLines = buildFieldColumns(typesetter, listTotalFields(cpdLog), {
    offsets: TOTAL_OFFSETS,
    style: STYLES.total,
  });
  const panelLines = [buildGap(12), ...totalLines, buildGap(10)];

  return [
    ...buildParagraph(typesetter, DOCUMENT_TITLE, STYLES.title),
    buildGap(8),
    buildRule(COLORS.primary),
    buildGap(10),
    ...buildFieldList(typesetter, listIdentityFields(cpdLog), STYLES.strong),
    buildGap(14),
    ...panelLines.map((line) => ({ ...line, background: COLORS.panel })),
    buildGap(8),
    ...buildParagraph(typesetter, DECLARATION, STYLES.caption),
  ];
}

function buildRecord(typesetter, { record, recordNumber, user }) {
  const lines = [
    buildGap(14),
    buildRule(COLORS.border),
    buildGap(12),
    ...buildRow(typesetter, [
      { text: `Topic ${recordNumber}`, style: { ...STYLES.strong, color: COLORS.primary } },
      { text: formatTopic(record), style: STYLES.heading, x: LABEL_WIDTH },
    ]),
    buildGap(6),
    ...buildFieldColumns(typesetter, listActivityFields(record), {
      offsets: ACTIVITY_OFFSETS,
      style: STYLES.strong,
    }),
    buildGap(4),
    ...buildFieldList(typesetter, listReflectionFields(record, user), STYLES.body),
  ];
  return keepTogether(lines, MAX_UNBROKEN_HEIGHT);
}

function hasCodePoint(lines) {
  return lines.some(({ cells = [] }) => cells.some(({ text }) => text.includes('[U+')));
}

function needsCodePointNote(cpdLog) {
  const { user, records } = cpdLog;
  const nonWrappingTypesetter = { wrapText: listPrintableParagraphs };
  return (
    hasCodePoint(buildSummary(nonWrappingTypesetter, cpdLog)) ||
    records.some((record) => hasCodePoint(buildRecord(nonWrappingTypesetter, { record, user })))
  );
}

/** A generator, so that only the lines of one record and one page are in memory. */
export function* generateContentLines(typesetter, cpdLog) {
  const { user, records } = cpdLog;
  yield* buildSummary(typesetter, cpdLog);
  if (needsCodePointNote(cpdLog)) {
    yield* buildParagraph(typesetter, CODE_POINT_NOTE, STYLES.caption);
  }
  if (records.length === 0) {
    yield buildGap(20);
    yield* buildParagraph(typesetter, 'No records in this period.', STYLES.body);
  }
  for (const [index, record] of records.entries()) {
    yield* buildRecord(typesetter, { record, recordNumber: index + 1, user });
  }
}

export function buildFooterLines(typesetter, { user, exportedAt, pageNumber, pageCount }) {
  const style = STYLES.caption;
  const width = PAGE.width - PAGE_NUMBER_WIDTH;
  const source = `Exported from Conferwell on ${formatDate(exportedAt)}`;
  return [
    buildGap(8),
    ...buildRow(typesetter, [
      { text: [user.name, user.registrationNumber, source].join(' · '), style, width },
      { text: `Page ${pageNumber} of ${pageCount}`, style, x: width, isRightAligned: true },
    ]),
  ];
}
