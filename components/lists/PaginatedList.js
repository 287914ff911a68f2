import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getItemKey } from '../../api/cache/lists';
import { SPACING } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { PullToRefresh } from '../layout/PullToRefresh';
import { ADD_BUTTON_SIZE } from '../ui/AddButton';
import { LoadFallback } from '../ui/LoadFallback';
import { NextPageStatus } from './NextPageStatus';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/**
 * Shows a usePaginatedList `result` in each of its states. Other props go to FlashList.
 * It recycles rows, so a row that holds state or sends a request needs its item's id as a `key`.
 *
 * @param {object} props
 * @param {React.ReactElement} props.emptyState
 * @param {React.ReactNode} [props.footer] Follows the last page.
 * @param {string} [props.filterKey] The list scrolls to its top when this changes.
 */
export function PaginatedList({
  ref,
  result,
  emptyState,
  header,
  footer,
  filterKey,
  hasAddButton,
  onReload = result.reloadList,
  ...props
}) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useScrollToTop(listRef);
  useRefetchOnFocus(result);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  async function handleEndReached() {
    // Fetching the next page would cancel a refetch, so it waits for one that is in flight.
    const { hasNextPage, isFetchNextPageError } = result.isRefetching
      ? await result.refetch({ cancelRefetch: false })
      : result;
    if (hasNextPage && !isFetchNextPageError) {
      result.fetchNextPage({ cancelRefetch: false });
    }
  }

  const loadFallback = (
    <LoadFallback result={result} cardCount={header ? 2 : 4} isCompact={Boolean(header)} />
  );
  const bottomClearance = hasAddButton ? ADD_BUTTON_SIZE + SPACING.md : insets.bottom;
  return (
    <FlashList
      ref={listRef}
      data={result.items ?? []}
      keyExtractor={getItemKey}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // With the default, a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onReload} />}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={result.items ? emptyState : loadFallback}
      ListFooterComponent={result.hasNextPage ? <NextPageStatus result={result} /> : footer}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomClearance + SPACING.xl,
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.md } });
