import { isDeepStrictEqual } from 'node:util';
import { ApiError } from './errors.js';

/**
 * Throws id_conflict unless `existingRow`, which has the same `id`, equals `submittedFields`.
 *
 * @param {object | undefined} existingRow Undefined when the row is removed or hidden.
 * @param {object} submittedFields The request's `id`, `authorId` and content.
 */
export function assertRepeatedCreate(existingRow, { id, ...submittedFields }) {
  const isRepeat =
    existingRow &&
    Object.entries(submittedFields).every(([name, value]) =>
      isDeepStrictEqual(existingRow[name], value),
    );
  if (!isRepeat) {
    throw new ApiError('id_conflict', `id ${id} already exists with another author or content`);
  }
}
