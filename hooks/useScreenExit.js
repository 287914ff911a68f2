import { useNavigation } from '@react-navigation/native';
import { showToast } from '../store/toastStore';

/** Leaves the screen after its request, unless the user left while that was in flight. */
export function useScreenExit() {
  const navigation = useNavigation();

  return {
    closeScreen(successMessage) {
      showToast(successMessage);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },

    replaceScreen(routeName, params) {
      if (navigation.isFocused()) {
        navigation.replace(routeName, params);
      }
    },
  };
}
