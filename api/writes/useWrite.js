import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { invalidateKeys } from '../cache/cacheClient';
import { RequestError } from '../http/RequestError';
import { startRead } from '../posts/postStore';

/** The `findEarlierResult` of a deletion. */
export function isAlreadyDeleted(error) {
  return error.code === 'not_found';
}

/**
 * Returns an async function of `variables`, for useAction, useFormSubmission or a sheet to call.
 *
 * @param {object} write
 * @param {(variables: any, earlierAttempts: any[]) => Promise} write.sendRequest
 * @param {(error: RequestError, variables: any, earlierAttempts: any[]) => any} [write.findEarlierResult]
 *   Runs when a 4xx follows attempts whose outcome is unknown; `earlierAttempts` holds their
 *   `variables`. A truthy result means that one succeeded, and replaces the response.
 * @param {(cacheClient: object, variables: any) => () => void} [write.updateCacheOptimistically] Runs
 *   before the request, and returns the rollback for a failure.
 * @param {(cacheClient: object, response: any, variables: any, read: object) => void} [write.updateCache]
 *   Runs on success, before the refetch. `read` is the startRead result from before the request.
 * @param {string[][] | (() => string[][])} [write.staleKeys] Refetched after a failure too.
 */
export function useWrite({
  sendRequest,
  findEarlierResult,
  updateCacheOptimistically,
  updateCache,
  staleKeys = [],
}) {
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
    const read = startRead(cacheClient);
    const rollBackCache = updateCacheOptimistically?.(cacheClient, variables);
    try {
      const response = await sendRequest(variables, earlierAttemptsRef.current).catch((error) =>
        recoverResponse(error, variables),
      );
      earlierAttemptsRef.current = [];
      updateCache?.(cacheClient, response, variables, read);
      return response;
    } catch (error) {
      rollBackCache?.();
      throw error;
    } finally {
      invalidateKeys(cacheClient, ...(typeof staleKeys === 'function' ? staleKeys() : staleKeys));
    }
  };
}
