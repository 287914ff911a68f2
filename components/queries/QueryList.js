import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { PaginatedList } from '../lists/PaginatedList';
import { QueryCard } from './QueryCard';

function renderQuery({ item }) {
  return <QueryCard post={item} />;
}

function CompactSeparator() {
  return <View style={styles.separator} />;
}

export function QueryList(props) {
  return (
    <PaginatedList renderItem={renderQuery} ItemSeparatorComponent={CompactSeparator} {...props} />
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.sm } });
