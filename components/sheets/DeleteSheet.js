import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** `textKey` names the strings `title`, `message`, `action` and `done`. */
export function DeleteSheet({ textKey, onDelete, onDeleted }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.action`)}
      successMessage={t(`${textKey}.done`)}
      onConfirm={onDelete}
      onSuccess={onDeleted}
    />
  );
}
