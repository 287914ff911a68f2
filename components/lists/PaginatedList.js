import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getItemKey } from '../../api/cache/lists';
import { SPACING } from '../../constants/theme';
import { useReadStatus } from '../../context/ReadStatusContext';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRowShiftGuard } from '../../hooks/useRowShiftGuard';
import { PullToRefresh } from '../layout/PullToRefresh';
import { ADD_BUTTON_SIZE } from '../ui/AddButton';
import { LoadFallback } from '../ui/LoadFallback';
import { StatusMessage } from '../ui/StatusMessage';
import { NextPageStatus } from './NextPageStatus';
import { SavedSubsetNotice } from './SavedSubsetNotice';
import { useIsRefreshOverdue } from './useIsRefreshOverdue';
import { useNextPageLoader } from './useNextPageLoader';

function CardSeparator() {
  return <View style={styles.separator} />;
}

function EmptyList({ result, emptyState, isCompact }) {
  const { t } = useTranslation();
  if (!result.items) {
    return <LoadFallback result={result} cardCount={isCompact ? 2 : 4} isCompact={isCompact} />;
  }
  if (result.isSavedSubset) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.saved.noMatches')}
      />
    );
  }
  return result.hasNextPage ? null : emptyState;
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
  savedHeading = <SavedSubsetNotice />,
  filterKey,
  hasAddButton,
  isFallbackCompact = Boolean(header),
  onReload = result.reloadList,
  ...props
}) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useScrollToTop(listRef);
  useRefetchOnFocus(result);
  useReadStatus(result, { isOverdue: useIsRefreshOverdue(result) });
  useRowShiftGuard(result.items);
  const handleEndReached = useNextPageLoader(result, filterKey);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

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
      ListHeaderComponent={
        <>
          {header}
          {result.isSavedSubset && savedHeading}
        </>
      }
      ListEmptyComponent={
        <EmptyList result={result} emptyState={emptyState} isCompact={isFallbackCompact} />
      }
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
