import { isDeepStrictEqual } from 'node:util';
import { ApiError } from './errors.js';

// In this file, `content` is a query, a reply, a hub item or a CPD record.

/** Throws version_conflict unless `expectedVersion` is undefined or equals `content.version`. */
export function assertVersion(content, expectedVersion) {
  if (expectedVersion !== undefined && expectedVersion !== content.version) {
    throw new ApiError(
      'version_conflict',
      `id ${content.id} has version ${content.version}, not ${expectedVersion}`,
    );
  }
}

export function hasChangedFields(content, fields) {
  return Object.entries(fields).some(([name, value]) => !isDeepStrictEqual(content[name], value));
}

/** True for the retry of an edit: a version after `expectedVersion` already holds `fields`. */
export function isRepeatedEdit(content, { fields, expectedVersion }) {
  return expectedVersion < content.version && !hasChangedFields(content, fields);
}
