import { useTranslation } from 'react-i18next';
import { useSetBlocked } from '../../api/writes/blocks';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function BlockSheet({ user }) {
  const { t } = useTranslation();
  const { mutateAsync: setBlocked } = useSetBlocked(user.id);

  async function handleConfirm() {
    await setBlocked(true);
    showToast(t('content.block.done', { name: user.name }));
  }

  return (
    <ConfirmSheet
      icon="ban"
      tone="danger"
      title={t('content.block.title', { name: user.name })}
      message={t('content.block.message')}
      confirmLabel={t('content.block.confirm')}
      onConfirm={handleConfirm}
    />
  );
}
