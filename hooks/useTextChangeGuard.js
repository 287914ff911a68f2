import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect, useState } from 'react';
import { startFullScreenTapGuard } from '../store/tapGuardStore';

/**
 * Starts the tap guard on each change of `version`, so that a tap aimed at the previous text does
 * not apply to the new text. Returns true when `version` differs from its value on mount.
 */
export function useTextChangeGuard(version) {
  // Undefined in a sheet.
  const navigation = use(NavigationContext);
  const [initialVersion] = useState(version);
  const hasChanged = initialVersion !== undefined && version !== initialVersion;

  useLayoutEffect(() => {
    if (hasChanged && (navigation?.isFocused() ?? true)) {
      startFullScreenTapGuard();
    }
  }, [hasChanged, version, navigation]);

  return hasChanged;
}
