import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { invalidateKeys } from '../cache/cacheClient';
import { RequestError } from '../http/RequestError';

/** The `findEarlierResult` of a deletion. */
export function isAlreadyDeleted(error) {
  return error.code === 'not_found';
}

/**
 * Returns an async function of `variables`, for useAction, useFormSubmission or a sheet to call.
 *
 * @param {object} write
 * @param {(variables: any) => Promise} write.sendRequest
 * @param {(error: RequestError, variables: any, earlierAttempts: any[]) => any} [write.findEarlierResult]
 *   Runs when a 4xx follows attempts whose outcome is unknown; `earlierAttempts` holds their
 *   `variables`. A truthy result means that one succeeded, and replaces the response.
 * @param {(cacheClient: object, response: any, variables: any) => void} [write.updateCache] Runs on
 *   success, so that the screen changes without waiting for the refetch.
 * @param {string[][]} [write.staleKeys] Refetched after a failure too, which often indicates stale data.
 */
export function useWrite({ sendRequest, findEarlierResult, updateCache, staleKeys = [] }) {
  const cacheClient = useQueryClient();
  const earlierAttemptsRef = useRef([]);

  async function recoverResponse(error, variables) {
    const earlierAttempts = earlierAttemptsRef.current;
    if (error.isRetryable) {
      earlierAttempts.push(variables);
      throw error;
    }
    const isRepeat = error instanceof RequestError && earlierAttempts.length > 0;
    const response = isRepeat && (await findEarlierResult?.(error, variables, earlierAttempts));
    if (!response) {
      throw error;
    }
    return response;
  }

  return async function sendWrite(variables) {
    try {
      const response = await sendRequest(variables).catch((error) =>
        recoverResponse(error, variables),
      );
      earlierAttemptsRef.current = [];
      updateCache?.(cacheClient, response, variables);
      return response;
    } finally {
      invalidateKeys(cacheClient, ...staleKeys);
    }
  };
}
