import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';

export function Divider() {
  const { colors } = useAppearance();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
