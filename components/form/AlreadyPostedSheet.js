import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** An earlier attempt reached the server, and the draft has changed since. */
export function AlreadyPostedSheet({ onResubmit }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="checkmark-done"
      tone="info"
      title={t('forms.alreadyPosted.title')}
      message={t('forms.alreadyPosted.message')}
      confirmLabel={t('forms.alreadyPosted.confirm')}
      onConfirm={() => onResubmit({ isEdit: true })}
    />
  );
}
