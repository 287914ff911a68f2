import { useNavigation } from '@react-navigation/native';
import { NavigationRow } from './ActionRow';

export function ScreenLinkRow({ routeName, params, ...props }) {
  const navigation = useNavigation();
  return <NavigationRow onPress={() => navigation.navigate(routeName, params)} {...props} />;
}
