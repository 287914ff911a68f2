import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Holds a search field or a segmented control between the header and a list. */
export function Toolbar({ isAboveChips, children }) {
  return <View style={[styles.toolbar, isAboveChips && styles.aboveChips]}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  aboveChips: { paddingBottom: SPACING.sm },
});
