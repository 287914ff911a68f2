import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toastStore';
import { ConfirmSheet } from './ConfirmSheet';

/** `textKey` names the strings `title`, `message`, `action` and `done`. */
export function DeleteSheet({ textKey, onDelete, onDeleted }) {
  const { t } = useTranslation();

  async function handleConfirm() {
    await onDelete();
    showToast(t(`${textKey}.done`));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.action`)}
      onConfirm={handleConfirm}
    />
  );
}
