import { CACHE_KEYS } from './cache/keys';
import { createListOptions, usePaginatedList } from './cache/lists';

export function useBlockedUserList() {
  return usePaginatedList(
    createListOptions({ queryKey: CACHE_KEYS.blockedUsers, path: '/blocked-users' }),
  );
}
