import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { retryFailedReads } from '../../api/cache/cacheClient';
import { useAppearance } from '../../context/AppearanceContext';

/** `refreshing` is false during a background refetch. Android passes the list in `props`. */
export function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useAppearance();
  const cacheClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Neither promise rejects. RefreshStatusBar reports a failure.
  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.all([onRefresh(), retryFailedReads(cacheClient)]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
