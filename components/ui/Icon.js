import Ionicons from '@expo/vector-icons/Ionicons';
import { useAppearance } from '../../context/AppearanceContext';

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useAppearance();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
