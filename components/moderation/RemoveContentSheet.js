import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideReports } from '../../api/writes/moderation';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Group } from '../ui/Group';
import { SwitchRow } from '../ui/SwitchRow';

export function RemoveContentSheet({ reportedTarget }) {
  const { t } = useTranslation();
  const { targetType, reports } = reportedTarget;
  const removeContent = useDecideReports(reportedTarget, 'remove');
  const [shouldErase, setShouldErase] = useState(
    reports.some(({ reason }) => reason === 'patient_details'),
  );

  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t(`moderation.removal.titles.${targetType}`)}
      message={t('moderation.removal.message')}
      confirmLabel={shouldErase ? t('moderation.removal.confirmErase') : t('common.remove')}
      successMessage={shouldErase ? t('moderation.removal.erased') : t('moderation.removal.done')}
      onConfirm={() => removeContent({ eraseText: shouldErase })}
    >
      <Group>
        <SwitchRow
          label={t('moderation.removal.erase')}
          description={t('moderation.removal.eraseHint')}
          isOn={shouldErase}
          onChange={setShouldErase}
        />
      </Group>
    </ConfirmSheet>
  );
}
