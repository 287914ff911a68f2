import { createContext, use, useEffect } from 'react';

/** Its value is the Screen's state setter for an array of `{ updatedAt, hasFailed, isRetrying }`. */
export const ReadStatusContext = createContext(null);

/** Reports the age and the last refresh of a TanStack `result` to the status bar of its Screen. */
export function useReadStatus(result, { isOverdue = false } = {}) {
  const setReadStatuses = use(ReadStatusContext);
  const updatedAt = result?.dataUpdatedAt;
  const hasContent = updatedAt > 0 || Boolean(result?.isSavedSubset);
  const hasRefreshError =
    result?.isError && !result.isFetchNextPageError && !result.isFetchingNextPage;
  const hasFailed = hasContent && (hasRefreshError || isOverdue);
  const isRetrying = hasFailed && result.isFetching;

  useEffect(() => {
    if (!hasContent || !setReadStatuses) {
      return undefined;
    }
    const status = { updatedAt, hasFailed, isRetrying };
    setReadStatuses((statuses) => [...statuses, status]);
    return () => setReadStatuses((statuses) => statuses.filter((other) => other !== status));
  }, [setReadStatuses, hasContent, updatedAt, hasFailed, isRetrying]);
}
