import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useReadStatus } from '../../context/ReadStatusContext';
import { PullToRefresh } from './PullToRefresh';

/** With a TanStack `result`, pulling down refetches it. */
export function ScrollContent({ result, isBelowBanner, children }) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  useReadStatus(result);

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={result && <PullToRefresh onRefresh={result.refetch} />}
      contentContainerStyle={[
        styles.content,
        isBelowBanner && styles.belowBanner,
        { paddingBottom: insets.bottom + SPACING.xl },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  belowBanner: { paddingTop: SPACING.md },
});
