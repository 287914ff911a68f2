import { useTranslation } from 'react-i18next';
import { useSetBlocked } from '../api/writes/blocks';
import { useAction } from './useAction';

/** Returns a useAction that unblocks `user`, which is null for a deleted account. */
export function useUnblockUser(user) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(user?.id);

  return useAction(() => setBlocked(false), {
    successMessage: () => t('content.unblock.done', { name: user.name }),
  });
}
