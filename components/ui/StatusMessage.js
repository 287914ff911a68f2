import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Circle } from './Circle';
import { Column } from './Flex';
import { Text } from './Text';

/** An empty, failed or waiting state. `children` hold the next action. */
export function StatusMessage({ icon, tone = 'primary', title, message, isCompact, children }) {
  return (
    <Column gap="lg" style={[styles.container, isCompact && styles.compact]}>
      <Circle size={80} tone={tone} icon={icon} />
      <Column gap="sm">
        <Text role="heading" variant={message ? 'title' : 'cardTitle'} isCentered>
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 3 * SPACING.xl,
  },
  compact: { paddingVertical: SPACING.lg },
});
