import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { APPEARANCES, setPreferences, usePreferenceStore } from '../../store/preferenceStore';
import { buildOptions } from '../../utils/labels';
import { joinLabel } from '../../utils/text';
import { OptionSheet } from '../sheets/OptionSheet';
import { NavigationRow } from '../ui/ActionRow';
import { Text } from '../ui/Text';

export function AppearanceRow() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const appearance = usePreferenceStore((state) => state.appearance);
  const label = t('profile.appearance');
  const valueLabel = t(`enums.Appearance.${appearance}`);

  const optionSheet = (
    <OptionSheet
      title={label}
      options={buildOptions(APPEARANCES, 'Appearance')}
      value={appearance}
      onChange={(value) => setPreferences({ appearance: value })}
    />
  );

  return (
    <NavigationRow
      icon="contrast"
      label={label}
      aria-label={joinLabel(label, valueLabel)}
      onPress={() => openSheet(optionSheet)}
      accessory={
        <Text variant="bodySmall" color="textSecondary">
          {valueLabel}
        </Text>
      }
    />
  );
}
