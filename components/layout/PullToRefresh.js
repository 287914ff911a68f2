import { RefreshControl } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAction } from '../../hooks/useAction';

/** Spins only for a pull, not for a background refetch. Android passes the list in `props`. */
export function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useAppearance();
  const { runAction, isPending } = useAction(onRefresh);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
