import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet({ onDiscard }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t('forms.discard.title')}
      message={t('forms.discard.message')}
      confirmLabel={t('forms.discard.confirm')}
      cancelLabel={t('forms.discard.cancel')}
      isWrite={false}
      onConfirm={onDiscard}
    />
  );
}
