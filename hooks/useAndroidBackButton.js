import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, the back button calls `onBackPress`. The latest handler to be enabled wins. */
export function useAndroidBackButton(onBackPress, { isEnabled = true } = {}) {
  const handleBackPress = useEffectEvent(onBackPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
