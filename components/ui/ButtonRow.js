import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Flex';

/** Divides its width between `children`, and wraps them when they overflow. */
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
