import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { CountBadge } from '../ui/CountBadge';
import { useMaxFontScale } from '../ui/fontScale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// At fontScale 1, five one-line labels need this width.
const MIN_BAR_WIDTH = 312;

function TabButton({ title, icon, badgeCount, badgeLabel, isSelected, onPress }) {
  const maxFontScale = useMaxFontScale(MIN_BAR_WIDTH);
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      accessibilityValue={badgeCount > 0 ? { text: badgeLabel } : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text
        variant="tab"
        color={color}
        isBold={isSelected}
        isCentered
        maxFontSizeMultiplier={maxFontScale}
      >
        {title}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

/**
 * Each tab's options hold its `title` and `icon`. The bar of bottom-tabs has a fixed height, and
 * truncates "Learning Hub" in a narrow window or at a large font scale.
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useAppearance();

  function selectTab(route) {
    // useScrollToTop listens for this event on the tab that is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  badge: { top: SPACING.xs, left: '50%', marginLeft: SPACING.xs },
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});
