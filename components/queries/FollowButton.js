import { useTranslation } from 'react-i18next';
import { useSetSubscription } from '../../api/writes/queries';
import { useAction } from '../../hooks/useAction';
import { TextButton } from '../ui/TextButton';

export function FollowButton({ query }) {
  const { t } = useTranslation();
  const { runAction: setSubscription, isPending } = useAction(useSetSubscription(query.id), {
    successMessage: (_response, isSubscribed) =>
      isSubscribed ? t('queries.follow.started') : t('queries.follow.stopped'),
  });

  return (
    <TextButton
      label={query.isSubscribed ? t('queries.follow.following') : t('queries.follow.action')}
      icon={query.isSubscribed ? 'notifications' : 'notifications-outline'}
      role="switch"
      aria-checked={query.isSubscribed}
      aria-busy={isPending}
      isDisabled={isPending}
      isWrite
      onPress={() => setSubscription(!query.isSubscribed)}
    />
  );
}
