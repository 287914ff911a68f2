import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useClockTick } from '../../store/clockStore';
import { GroupTitle } from '../ui/Group';
import { GroupedRow } from './GroupedRow';
import { PaginatedList } from './PaginatedList';

/**
 * A PaginatedList whose rows share a card.
 *
 * @param {object} props
 * @param {(item: object) => React.ReactElement} props.renderRow
 * @param {(item: object) => string} [props.getGroupTitle] A new title starts a new card.
 */
export function GroupedList({ result, renderRow, getGroupTitle, ...props }) {
  // getGroupTitle can depend on the date.
  useClockTick();

  function renderItem({ item, index }) {
    const groupTitle = getGroupTitle?.(item);
    const isInGroup = (neighbour) =>
      neighbour !== undefined && getGroupTitle?.(neighbour) === groupTitle;
    const isFirst = !isInGroup(result.items[index - 1]);

    return (
      <>
        {isFirst && groupTitle && (
          <View style={[styles.title, index > 0 && styles.laterTitle]}>
            <GroupTitle>{groupTitle}</GroupTitle>
          </View>
        )}
        <GroupedRow isFirst={isFirst} isLast={!isInGroup(result.items[index + 1])}>
          {renderRow(item)}
        </GroupedRow>
      </>
    );
  }

  return (
    <PaginatedList
      result={result}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.sm },
  laterTitle: { paddingTop: SPACING.lg },
});
