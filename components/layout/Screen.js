import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { OfflineBar } from './OfflineBar';

/**
 * The frame of every screen. Its content scrolls under the home indicator and pads its own end.
 *
 * @param {object} props
 * @param {number} [props.updatedAt] When the data on screen was fetched, for the Offline bar.
 * @param {React.ReactNode} [props.banner] Stays visible under the header.
 */
export function Screen({ header, banner, updatedAt, children }) {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();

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
      <OfflineBar updatedAt={updatedAt} hasMargin={!banner} />
      {banner}
      {children}
    </View>
  );
}
