import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { POST_TYPES } from '../constants/postTypes';
import { useIsModerator } from '../store/sessionStore';

const MODERATOR_SCREEN_NAMES = { reports: 'Reports', moderation: 'Moderation' };

// navigate() replaces the params of a focused screen that has the same name.
function buildPostAction({ routes, index }, { screenName, idParam }, params) {
  const route = routes[index];
  const isOtherPostFocused = route.name === screenName && route.params[idParam] !== params[idParam];
  return isOtherPostFocused
    ? StackActions.push(screenName, params)
    : CommonActions.navigate(screenName, params);
}

/** Returns a function that opens what a bookmark, notification or app link refers to. */
export function useOpenTarget() {
  const navigation = useNavigation();
  const isModerator = useIsModerator();

  return function openTarget({ targetType, targetId, replyId, isRead }) {
    const postType = POST_TYPES[targetType];
    if (postType) {
      const linkedReply = replyId ? { id: replyId, isNew: !isRead } : undefined;
      const params = { [postType.idParam]: targetId, linkedReply };
      navigation.dispatch((state) => buildPostAction(state, postType, params));
    } else if (isModerator && targetType in MODERATOR_SCREEN_NAMES) {
      navigation.navigate(MODERATOR_SCREEN_NAMES[targetType]);
    } else if (targetType === 'user') {
      navigation.popTo('Home', { screen: 'Profile' });
    } else {
      navigation.navigate('Notifications');
    }
  };
}
