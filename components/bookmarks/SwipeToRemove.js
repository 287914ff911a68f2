import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsOnline } from '../../store/connectivityStore';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ACTION_WIDTH = 88;

/** A swipe to the left calls `onRemove`. The row must also offer a button that does the same. */
export function SwipeToRemove({ onRemove, children }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const isOnline = useIsOnline();
  const swipeableRef = useRef(null);

  function renderAction() {
    return (
      <Column aria-hidden gap="xs" style={[styles.action, { backgroundColor: colors.dangerSoft }]}>
        <Icon name="trash-outline" color="danger" />
        <Text variant="label" color="danger" allowFontScaling={false}>
          {t('common.remove')}
        </Text>
      </Column>
    );
  }

  // The row stays mounted if the removal fails before the list renders again.
  function handleOpen() {
    swipeableRef.current?.close();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isOnline}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderAction}
      onSwipeableOpen={handleOpen}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
