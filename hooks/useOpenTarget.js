import { useNavigation } from '@react-navigation/native';
import { POST_TYPES } from '../constants/postTypes';

/** Returns a function that opens what a bookmark, notification or app link refers to. */
export function useOpenTarget() {
  const navigation = useNavigation();

  return function openTarget({ targetType, targetId }) {
    const postType = POST_TYPES[targetType];
    if (postType) {
      navigation.navigate(postType.screenName, { [postType.idParam]: targetId });
    } else if (targetType === 'user') {
      navigation.popTo('Home', { screen: 'Profile' });
    } else {
      navigation.navigate('Notifications');
    }
  };
}
