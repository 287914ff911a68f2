import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUserId } from '../../store/sessionStore';

/** Returns the ActionRow props that open a new record of `post`. */
export function useAddToCpdAction(targetType, post) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const authorIds = [post.authorId, post.queryAuthor?.id, post.adviceAuthorId];
  const params = {
    targetType,
    targetId: post.id,
    title: post.title,
    isParticipatory: targetType !== 'hub' && authorIds.includes(userId),
  };

  return {
    icon: 'ribbon-outline',
    label: t('cpd.add'),
    onPress: () => navigation.navigate('NewCpdRecord', params),
  };
}
