import { useTranslation } from 'react-i18next';
import { useCurateEntry } from '../../api/writes/databank';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

export function HideEntrySheet({ entryId, onSuccess }) {
  const { t } = useTranslation();
  const curateEntry = useCurateEntry(entryId);

  return (
    <ConfirmSheet
      icon="eye-off"
      tone="warning"
      title={t('databank.curation.hideTitle')}
      message={t('databank.curation.hideMessage')}
      confirmLabel={t('databank.curation.hide')}
      successMessage={t('databank.curation.hidden')}
      onConfirm={() => curateEntry({ hidden: true })}
      onSuccess={onSuccess}
    />
  );
}
