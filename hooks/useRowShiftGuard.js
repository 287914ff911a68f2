import { useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { getItemKey } from '../api/cache/lists';
import { startTapGuard } from '../store/tapGuardStore';

/** Starts the tap guard when another item takes a row's index, as after a live update. */
export function useRowShiftGuard(items) {
  const navigation = useNavigation();
  const previousKeysRef = useRef([]);

  const handleItemsChange = useEffectEvent(() => {
    const keys = items?.map(getItemKey) ?? [];
    const hasShifted = previousKeysRef.current
      .slice(0, keys.length)
      .some((previousKey, index) => previousKey !== keys[index]);
    previousKeysRef.current = keys;
    if (hasShifted && navigation.isFocused()) {
      startTapGuard();
    }
  });

  useLayoutEffect(() => handleItemsChange(), [items]);
}
