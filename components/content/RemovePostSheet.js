import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRemovePost } from '../../api/writes/moderation';
import { createOutcomeFormatter } from '../../utils/decisions';
import { FormSheet } from '../form/FormSheet';
import { Group } from '../ui/Group';
import { SwitchRow } from '../ui/SwitchRow';
import { ReportReasonField } from './ReportReasonField';

function getInitialReason({ reports = [] }) {
  const report = reports.find(({ reason }) => reason === 'patient_details') ?? reports[0];
  return report?.reason ?? null;
}

/** `target` is `{ targetType, targetId, expectedVersion }`, or an item of the Reports queue. */
export function RemovePostSheet({ target }) {
  const { t } = useTranslation();
  const removePost = useRemovePost(target);
  const form = useForm({ defaultValues: { reason: getInitialReason(target) } });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const [eraseOverride, setEraseOverride] = useState(null);
  const eraseText = eraseOverride ?? reason === 'patient_details';

  return (
    <FormSheet
      title={t(`moderation.removal.titles.${target.targetType}`)}
      message={t('moderation.removal.message')}
      form={form}
      submitLabel={eraseText ? t('moderation.removal.confirmErase') : t('common.remove')}
      submitVariant="danger"
      successMessage={createOutcomeFormatter(
        eraseText ? t('moderation.removal.erased') : t('moderation.removal.done'),
      )}
      onSubmit={(fields) => removePost({ ...fields, eraseText })}
    >
      <ReportReasonField />
      <Group>
        <SwitchRow
          label={t('moderation.removal.erase')}
          description={t('moderation.removal.eraseHint')}
          isOn={eraseText}
          onChange={setEraseOverride}
        />
      </Group>
    </FormSheet>
  );
}
