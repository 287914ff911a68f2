import { useMutation, useQueryClient } from '@tanstack/react-query';
import { invalidateKeys } from '../cache/cacheClient';

/**
 * Returns a TanStack mutation. `staleKeys` are refetched after a refusal too, because a refusal
 * often means that the cached data was out of date.
 *
 * @param {object} write
 * @param {(variables: any) => Promise} write.sendRequest
 * @param {(cacheClient: object, response: any, variables: any) => void} [write.updateCache] Runs on
 *   success, so that the screen changes without waiting for the refetch.
 * @param {string[][]} write.staleKeys
 */
export function useWrite({ sendRequest, updateCache, staleKeys }) {
  const cacheClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (response, variables) => updateCache?.(cacheClient, response, variables),
    onSettled: () => invalidateKeys(cacheClient, ...staleKeys),
  });
}
