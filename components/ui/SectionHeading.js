import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Row } from './Flex';
import { Text } from './Text';

/** `caption` or `children` appear at its end, or under `title` when both do not fit. */
export function SectionHeading({ title, caption, style, children }) {
  return (
    <Row isSpread isWrapping style={[styles.heading, style]}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 0, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
