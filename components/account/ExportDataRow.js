import { useTranslation } from 'react-i18next';
import { fetchAccountExport } from '../../api/account';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { isSignedInAs } from '../../store/sessionStore';
import { waitUntilUnlocked } from '../../store/waitUntilUnlocked';
import { WriteRow } from './WriteRow';

const EXPORT_FILE_NAME = 'conferwell-data.json';

export function ExportDataRow() {
  const { t } = useTranslation();
  const { shareService } = useServices();

  async function exportAccount() {
    const accountExport = await fetchAccountExport();
    await waitUntilUnlocked();
    if (isSignedInAs(accountExport.user.id)) {
      const content = JSON.stringify(accountExport, null, 2);
      await shareService.shareJsonFile({ fileName: EXPORT_FILE_NAME, content });
    }
  }

  const exportAction = useAction(exportAccount, { failureTitle: t('forms.outcome.exportFailed') });

  return (
    <WriteRow
      icon="download-outline"
      label={t('profile.security.export')}
      description={t('profile.security.exportHint')}
      action={exportAction}
    />
  );
}
