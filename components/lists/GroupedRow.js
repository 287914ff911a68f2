import { StyleSheet } from 'react-native';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

/** One row of a virtualized list whose rows together look like a Group. */
export function GroupedRow({ isFirst, isLast, children }) {
  return (
    <Card style={[styles.row, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: 0 },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
