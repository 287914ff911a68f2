import { useNavigation } from '@react-navigation/native';
import { POST_TYPES } from '../constants/postTypes';
import { useIsModerator } from '../store/sessionStore';

const MODERATOR_SCREEN_NAMES = { reports: 'Reports', moderation: 'Moderation' };

/** Returns a function that opens what a bookmark, notification or app link refers to. */
export function useOpenTarget() {
  const navigation = useNavigation();
  const isModerator = useIsModerator();

  return function openTarget({ targetType, targetId }) {
    const postType = POST_TYPES[targetType];
    if (postType) {
      navigation.navigate(postType.screenName, { [postType.idParam]: targetId });
    } else if (isModerator && targetType in MODERATOR_SCREEN_NAMES) {
      navigation.navigate(MODERATOR_SCREEN_NAMES[targetType]);
    } else if (targetType === 'user') {
      navigation.popTo('Home', { screen: 'Profile' });
    } else {
      navigation.navigate('Notifications');
    }
  };
}
