import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { joinLabel } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { useInputFrameStyle } from '../ui/Input';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Shows a field's `valueText` in an input's frame, and opens its picker. */
export function PickerButton({ label, valueText, icon, isInvalid, onPress }) {
  const { t } = useTranslation();
  const frameStyle = useInputFrameStyle({ isInvalid });

  return (
    <Touchable
      aria-label={joinLabel(label, valueText)}
      onPress={onPress}
      style={[frameStyle, styles.button]}
    >
      <Text color={valueText ? 'text' : 'textSecondary'}>{valueText ?? t('forms.choose')}</Text>
      <Icon name={icon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
