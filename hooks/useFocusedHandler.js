import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/**
 * Calls `onValue` once for each truthy `value`, as soon as the component's screen is focused. A
 * sheet has no screen, and closes on navigation, so it counts as focused.
 */
export function useFocusedHandler(value, onValue) {
  const navigation = use(NavigationContext);
  const handleValue = useEffectEvent(() => onValue(value));

  const scheduleHandler = useEffectEvent(() => {
    if (!navigation || navigation.isFocused()) {
      handleValue();
      return undefined;
    }
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      handleValue();
    });
    return removeListener;
  });

  useEffect(() => (value ? scheduleHandler() : undefined), [value]);
}
