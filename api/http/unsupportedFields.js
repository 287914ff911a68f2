/** Optional request fields that a version 1 server rejects. The app ships before the server. */
const VERSION_2_FIELD_NAMES = [
  'caseDigest',
  'createdAt',
  'expectedVersion',
  'queryVersion',
  'reason',
  'replyVersion',
  'reportIds',
];

/** Returns the body `requestJson` without the fields that `error` rejects as unknown, if any. */
export function omitUnsupportedFields(requestJson, error) {
  const fieldNames = error.fields
    .filter(
      ({ name, rule }) => rule === 'additionalProperties' && VERSION_2_FIELD_NAMES.includes(name),
    )
    .map(({ name }) => name);
  if (fieldNames.length === 0) {
    return undefined;
  }
  const entries = Object.entries(JSON.parse(requestJson));
  const supportedEntries = entries.filter(([name]) => !fieldNames.includes(name));
  return supportedEntries.length < entries.length
    ? Object.fromEntries(supportedEntries)
    : undefined;
}
