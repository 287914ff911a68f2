import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { ReadStatusContext } from '../../context/ReadStatusContext';
import { RefreshStatusBar } from './RefreshStatusBar';

/**
 * The frame of every screen. Its content scrolls under the home indicator and pads its own end.
 * A PaginatedList or ScrollContent inside it reports its `result` to the status bar.
 *
 * @param {object} props
 * @param {React.ReactNode} [props.banner] Stays visible under the header.
 */
export function Screen({ header, banner, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const [readStatuses, setReadStatuses] = useState([]);

  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      {header}
      <RefreshStatusBar readStatuses={readStatuses} hasMargin={!banner} />
      {banner}
      <ReadStatusContext value={setReadStatuses}>{children}</ReadStatusContext>
    </View>
  );
}
