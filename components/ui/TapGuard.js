import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { stopTapGuard, useGuardedPosition } from '../../store/tapGuardStore';

const GUARD_RADIUS = 32;

/** An invisible view above the app that takes the touches near the guarded position. */
export function TapGuard() {
  const { tapGuardMs } = useServices().durations;
  const position = useGuardedPosition();

  useEffect(() => {
    const timer = position && setTimeout(stopTapGuard, tapGuardMs);
    return () => clearTimeout(timer);
  }, [position, tapGuardMs]);

  if (!position) {
    return null;
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <View
        testID="tap-guard"
        collapsable={false}
        style={[
          styles.guard,
          { left: position.pageX - GUARD_RADIUS, top: position.pageY - GUARD_RADIUS },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
