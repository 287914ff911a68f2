import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_LABEL_FONT_SCALE = 1.2;

function TabButton({ title, icon, badgeCount, badgeLabel, isSelected, onPress }) {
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
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {title}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

/**
 * Each tab's options hold its `title` and `icon`. The bar of bottom-tabs has a fixed height and
 * one-line labels of equal width, which truncate "Learning Hub" at large font scales.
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
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});
