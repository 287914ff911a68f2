import { useTranslation } from 'react-i18next';
import { fetchAccountExport } from '../../api/account';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { isSignedInAs } from '../../store/sessionStore';
import { ActionRow } from '../ui/ActionRow';
import { Spinner } from '../ui/Spinner';

const EXPORT_FILE_NAME = 'conferwell-data.json';

export function ExportDataRow() {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const { runAction: exportData, isPending } = useAction(async () => {
    const accountExport = await fetchAccountExport();
    if (isSignedInAs(accountExport.user.id)) {
      const content = JSON.stringify(accountExport, null, 2);
      await shareService.shareJsonFile({ fileName: EXPORT_FILE_NAME, content });
    }
  });

  return (
    <ActionRow
      icon="download-outline"
      label={t('profile.security.export')}
      description={t('profile.security.exportHint')}
      aria-busy={isPending}
      isWrite
      onPress={exportData}
    >
      {isPending && <Spinner />}
    </ActionRow>
  );
}
