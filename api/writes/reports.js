import { CACHE_KEYS } from '../cache/keys';
import { useWrite } from './useWrite';
import { apiClient } from '../http/client';

export function useCreateReport({ targetType, targetId }) {
  return useWrite({
    sendRequest: (fields) => apiClient.post('/reports', { targetType, targetId, ...fields }),
    // The third open report hides targetId.
    staleKeys: [
      CACHE_KEYS.queryDetails,
      CACHE_KEYS.replies,
      CACHE_KEYS.entryDetails,
      CACHE_KEYS.hubDetails,
      CACHE_KEYS.moderation,
    ],
  });
}
