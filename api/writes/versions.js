import { apiClient } from '../http/client';
import { RequestError } from '../http/RequestError';

/** A `version_conflict` with `latestPost`, the text that the request's `versionName` did not match. */
export class VersionConflictError extends RequestError {
  constructor({ versionName, latestPost }) {
    super({ status: 409, headers: {}, data: { code: 'version_conflict' } });
    this.versionName = versionName;
    this.latestPost = latestPost;
  }
}

/**
 * Calls `sendRequest`, and adds the result of `fetchLatestPost` to a `version_conflict`. A null
 * `fields[versionName]` is an unknown version, which conflicts without a request.
 *
 * @param {object} request
 * @param {'expectedVersion' | 'queryVersion'} [request.versionName]
 */
export async function sendVersionedRequest({
  fields,
  versionName = 'expectedVersion',
  sendRequest,
  fetchLatestPost,
}) {
  if (fields[versionName] !== null) {
    try {
      return await sendRequest(fields);
    } catch (error) {
      if (error.code !== 'version_conflict') {
        throw error;
      }
    }
  }
  throw new VersionConflictError({ versionName, latestPost: await fetchLatestPost() });
}

/** Patches the post at `path`, if its version is `fields.expectedVersion`. */
export function patchPost(path, fields) {
  return sendVersionedRequest({
    fields,
    sendRequest: (body) => apiClient.patch(path, body),
    fetchLatestPost: () => apiClient.get(path),
  });
}
