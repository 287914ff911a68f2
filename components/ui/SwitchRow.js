import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { ActionRow } from './ActionRow';

/** The row handles presses and has the role, so that the control is one target with one label. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const { colors } = useAppearance();
  const { Switch } = useServices();

  return (
    <ActionRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} {...props}>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.borderStrong, true: colors.primaryFill }}
          thumbColor={colors.onPrimary}
          ios_backgroundColor={colors.borderStrong}
        />
      </View>
    </ActionRow>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
