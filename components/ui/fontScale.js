import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';

// Below this window width at fontScale 1, a long word does not fit in a card beside an avatar.
const MIN_DECORATED_ROW_WIDTH = 220;

/** Returns the largest font scale at which a bar that needs `minWidth` at scale 1 fits the window. */
export function useMaxFontScale(minWidth) {
  const { width } = useWindowDimensions();
  return Math.max(1, Math.min(MAX_BAR_FONT_SCALE, width / minWidth));
}

/** Returns true when a row that needs `minWidth` at scale 1 does not fit at the current fontScale. */
export function useHasLargeText(minWidth = MIN_DECORATED_ROW_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
