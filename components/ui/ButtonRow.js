import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Flex';

/** Divides its width between `children`. When they overflow, the last is stacked on top. */
export function ButtonRow({ children }) {
  return (
    <Row style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap-reverse' },
  cell: { flexGrow: 1, minWidth: '45%' },
});
