import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { stopTapGuard, useGuardedArea } from '../../store/tapGuardStore';

/** An invisible view above the app that takes the touches in the guarded area for `tapGuardMs`. */
export function TapGuard() {
  const { tapGuardMs } = useServices().durations;
  const guardedArea = useGuardedArea();

  useEffect(() => {
    const timer = guardedArea && setTimeout(stopTapGuard, tapGuardMs);
    return () => clearTimeout(timer);
  }, [guardedArea, tapGuardMs]);

  if (!guardedArea) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View testID="tap-guard" collapsable={false} style={[styles.guard, guardedArea]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute' },
});
