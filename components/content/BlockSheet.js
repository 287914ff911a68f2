import { useTranslation } from 'react-i18next';
import { useSetBlocked } from '../../api/writes/blocks';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function BlockSheet({ user }) {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked(user.id);

  return (
    <ConfirmSheet
      icon="ban"
      tone="danger"
      title={t('content.block.title', { name: user.name })}
      message={t('content.block.message')}
      confirmLabel={t('content.block.confirm')}
      successMessage={t('content.block.done', { name: user.name })}
      onConfirm={() => setBlocked(true)}
    />
  );
}
