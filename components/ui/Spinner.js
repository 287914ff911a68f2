import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';

export function Spinner({ color = 'primary', style }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} style={style} />;
}
