import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../ui/IconButton';

/** The header action that opens a tab's search screen. */
export function SearchButton({ label, routeName }) {
  const navigation = useNavigation();
  return <IconButton icon="search" label={label} onPress={() => navigation.navigate(routeName)} />;
}
