import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Screen } from './Screen';

/** A screen with one message, which needs no navigator. */
export function CenteredScreen({ children }) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
