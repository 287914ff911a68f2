import { createFieldError } from '../common/errors.js';

const SEPARATOR = ',';

export function isUuid(text) {
  return /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);
}

export function isTimestamp(text) {
  return /^[12]\d{3}-/.test(text) && new Date(text).toJSON() === text;
}

export function encodeCursor(row, sortKeys) {
  const values = sortKeys.map(({ field }) => row[field]);
  return Buffer.from(values.join(SEPARATOR)).toString('base64url');
}

export function decodeCursor(cursor, sortKeys) {
  const values = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  const isValidCursor =
    values.length === sortKeys.length &&
    sortKeys.every(({ isValid }, index) => isValid(values[index]));
  if (!isValidCursor) {
    throw createFieldError({
      name: 'cursor',
      rule: 'format',
      message: 'must be the nextCursor of a page of this list',
    });
  }
  return values;
}
