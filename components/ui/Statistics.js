import { StyleSheet } from 'react-native';
import { joinLabel } from '../../utils/text';
import { Column, Row } from './Flex';
import { Text } from './Text';

/** Shows `items`, each `{ value, label }`, side by side. They wrap when large text does not fit. */
export function Statistics({ items, style }) {
  return (
    <Row isWrapping isTopAligned style={style}>
      {items.map(({ value, label }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={joinLabel(label, String(value))}
          style={styles.item}
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1, minWidth: '28%', alignItems: 'center' } });
