/** Optional request fields that a version 1 server rejects. The app ships before the server. */
const VERSION_2_FIELD_NAMES = [
  'bodyText',
  'caseDigest',
  'createdAt',
  'excludeKeywordMatches',
  'expectedVersion',
  'queryVersion',
  'reason',
  'replyVersion',
  'reportIds',
];

/** True for a version 1 server's response to a read whose route or URL parameter it lacks. */
export function isUnsupportedRequest({ code }) {
  return code === 'not_found' || code === 'validation_failed';
}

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
