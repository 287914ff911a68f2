import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ENUMS } from '../api/generated/constraints';
import { t } from '.';

const SOURCE_DIRECTORIES = ['api', 'app', 'components', 'hooks', 'services', 'store', 'utils'];
const UNDISPLAYED_ENUMS = [
  'DevicePlatform',
  'NotificationKind',
  'NullableCodeTheme',
  'NullablePostType',
  'UserRole',
];
// i18next chooses between these by `count` or `context`.
const VARIANT_SUFFIX = /_(zero|one|other)$|(?<=\.(message|title))_\w+$/;

function listFiles(directory, extension) {
  const directoryPath = path.join(__dirname, '..', directory);
  return readdirSync(directoryPath, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension) && !fileName.endsWith('.test.js'))
    .map((fileName) => path.join(directoryPath, fileName));
}

function flattenKeys(prefix, value) {
  return typeof value === 'string'
    ? [prefix.replace(VARIANT_SUFFIX, '')]
    : Object.entries(value).flatMap(([name, child]) => flattenKeys(`${prefix}.${name}`, child));
}

const definedKeys = listFiles('i18n', '.json').flatMap((filePath) =>
  flattenKeys(path.basename(filePath, '.json'), JSON.parse(readFileSync(filePath))),
);
const sourceText = SOURCE_DIRECTORIES.flatMap((directory) => listFiles(directory, '.js'))
  .map((filePath) => readFileSync(filePath))
  .join('\n');

function findInSource(pattern) {
  return [...new Set([...sourceText.matchAll(pattern)].map(([, capturedText]) => capturedText))];
}

// A `${…}` in a key stands for any one segment. A `textKey` prop names a group of keys.
const usedKeyPatterns = [
  ...findInSource(/(?:\bt\(\s*\[?|(?:label|i18n)Key(?:=|: ))["'`]([a-z][^"'`]*)/g),
  ...findInSource(/\bt\(\[.*, '(.+)'\]/g),
  ...findInSource(/textKey(?:=\{?|: )["'`]([^"'`]+)/g).map((groupKey) => `${groupKey}.*`),
  ...findInSource(/buildOptions\(.+, '(\w+)'\)/g).map((enumName) => `enums.${enumName}.*`),
]
  .filter((key) => !key.startsWith('enums.$'))
  .map((key) =>
    key
      .replace(/\$\{.*?\}/g, '\\w+')
      .replaceAll('.', '\\.')
      .replace('*', '.+'),
  )
  .map((source) => new RegExp(`^${source}$`));

test('every key that the app uses has text', () => {
  const hasText = (pattern) => definedKeys.some((key) => pattern.test(key));

  expect(usedKeyPatterns.filter((pattern) => !hasText(pattern))).toEqual([]);
});

test('every key is used', () => {
  const isUsed = (key) => usedKeyPatterns.some((pattern) => pattern.test(key));

  expect(definedKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test.each(Object.keys(ENUMS).filter((enumName) => !UNDISPLAYED_ENUMS.includes(enumName)))(
  'every %s of the API has text',
  (enumName) => {
    const groupKey = enumName === 'ErrorCode' ? 'errors' : `enums.${enumName}`;
    const keys = ENUMS[enumName].map((value) => `${groupKey}.${value}`);

    expect(keys.filter((key) => !definedKeys.includes(key))).toEqual([]);
  },
);

test('a member’s text is interpolated unchanged', () => {
  const text = 'eGFR <30 & {{count}} $t(common.no) $&';

  expect(t('common.quote', { text })).toBe(`“${text}”`);
});
