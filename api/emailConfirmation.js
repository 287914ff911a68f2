import { useQuery } from '@tanstack/react-query';
import { CACHE_KEYS } from './cache/keys';
import { apiClient } from './http/client';

/** `data` is `{ isMailConfigured, hasActiveCode }`. */
export function useEmailConfirmationStatus({ enabled }) {
  return useQuery({
    queryKey: CACHE_KEYS.emailConfirmation,
    queryFn: ({ signal }) => apiClient.get('/me/email-confirmation', { signal }),
    enabled,
  });
}
