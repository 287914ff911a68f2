import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { resolveRange } from '../../utils/cpd';
import { NavigationRow } from '../ui/ActionRow';
import { RangeSheet } from './RangeSheet';
import { useCpdExport } from './useCpdExport';

/** Exports a range without opening the log. */
export function ExportCpdRow({ isBeforeDeletion }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const exportCpdLog = useCpdExport();
  const exportSheet = (
    <RangeSheet
      title={t('cpd.export.title')}
      initialPeriod="all"
      submitLabel={t('cpd.export.submit')}
      failureTitle={t('forms.outcome.exportFailed')}
      onSubmit={(selection) => exportCpdLog(resolveRange(selection))}
    />
  );

  return (
    <NavigationRow
      icon="ribbon-outline"
      label={isBeforeDeletion ? t('cpd.export.beforeDeletionAction') : t('cpd.export.title')}
      description={isBeforeDeletion ? t('cpd.export.beforeDeletion') : t('cpd.export.hint')}
      isWrite
      onPress={() => openSheet(exportSheet)}
    />
  );
}
