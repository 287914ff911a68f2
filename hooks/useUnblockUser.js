import { useTranslation } from 'react-i18next';
import { useSetBlocked } from '../api/writes/blocks';
import { showToast } from '../store/toastStore';
import { useAction } from './useAction';

/** Returns a useAction that unblocks `user`. */
export function useUnblockUser(user) {
  const { t } = useTranslation();
  const { mutateAsync: setBlocked } = useSetBlocked(user?.id);

  return useAction(async () => {
    await setBlocked(false);
    showToast(t('content.unblock.done', { name: user.name }));
  });
}
