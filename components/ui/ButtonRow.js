import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Flex';

/** Shares the width between buttons, and stacks them when large text does not fit. */
export function ButtonRow({ children }) {
  return (
    <Row isWrapping>
      {Children.map(children, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '45%' } });
