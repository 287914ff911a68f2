import { useTranslation } from 'react-i18next';
import { useSetSubscription } from '../../api/writes/queries';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../store/toastStore';
import { TextButton } from '../ui/TextButton';

export function FollowButton({ query }) {
  const { t } = useTranslation();
  const { mutateAsync: setSubscription } = useSetSubscription(query.id);
  const { runAction: toggleSubscription } = useAction(async () => {
    await setSubscription(!query.isSubscribed);
    showToast(query.isSubscribed ? t('queries.follow.stopped') : t('queries.follow.started'));
  });

  return (
    <TextButton
      label={query.isSubscribed ? t('queries.follow.following') : t('queries.follow.action')}
      icon={query.isSubscribed ? 'notifications' : 'notifications-outline'}
      role="switch"
      aria-checked={query.isSubscribed}
      isWrite
      onPress={toggleSubscription}
    />
  );
}
