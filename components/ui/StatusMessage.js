import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Circle } from './Circle';
import { Column } from './Flex';
import { Text } from './Text';

// The typical height of the bars plus the message. paddingTop is half of the remaining windowHeight.
const OCCUPIED_HEIGHT = 600;

/** An empty, failed or waiting state. `children` hold the next action. */
export function StatusMessage({ icon, tone = 'primary', title, message, isCompact, children }) {
  const { height: windowHeight } = useWindowDimensions();
  const paddingTop = isCompact
    ? SPACING.lg
    : Math.max((windowHeight - OCCUPIED_HEIGHT) / 2, SPACING.lg);

  return (
    <Column gap="lg" style={[styles.container, { paddingTop }]}>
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
    paddingBottom: SPACING.lg,
  },
});
