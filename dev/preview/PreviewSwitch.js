import { StyleSheet, View } from 'react-native';

/** Stands in for the native Switch. react-native-web's is half the size, and nests a checkbox. */
export function PreviewSwitch({ value, trackColor, thumbColor }) {
  return (
    <View style={[styles.track, value && styles.on, { backgroundColor: trackColor[value] }]}>
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: 16 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 27, height: 27, borderRadius: 14 },
});
