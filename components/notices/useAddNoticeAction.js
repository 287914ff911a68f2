import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUserId, useIsModerator } from '../../store/sessionStore';

/** Returns the props of an "Add a notice" control for `adviserId` or a moderator, otherwise null. */
export function useAddNoticeAction({ entryId, adviserId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdviser = adviserId === useCurrentUserId();
  const isModerator = useIsModerator();
  if (!isAdviser && !isModerator) {
    return null;
  }

  return {
    icon: 'alert-circle-outline',
    label: t('notices.add'),
    onPress: () => navigation.navigate('NewNotice', { entryId }),
  };
}
