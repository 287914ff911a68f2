import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../ui/Flex';

const MIN_FIELD_WIDTH = 150;

/** Places fields side by side, or stacks them when the screen is narrow or the text is large. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row gap="md" isWrapping isTopAligned>
      {Children.map(children, (field) => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </Row>
  );
}
