import Ionicons from '@expo/vector-icons/Ionicons';
import { useAppearance } from '../../context/AppearanceContext';

/** Hidden from screen readers, so its parent must have the accessible name. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useAppearance();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
