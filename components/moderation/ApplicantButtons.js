import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApproveApplicant, useRejectApplicant } from '../../api/writes/moderation';
import { useOpenSheet } from '../../context/SheetContext';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ReasonSheet } from './ReasonSheet';
import { VerificationSheet } from './VerificationSheet';

const COMMON_REASON_KEYS = ['notFound', 'nameMismatch', 'lapsed', 'wrongRegulator'];

/** Each sheet decides the applicationVersion that the card showed when the sheet opened. */
export function ApplicantButtons({ applicant }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const approveApplicant = useApproveApplicant(applicant);
  const rejectApplicant = useRejectApplicant(applicant);
  // A version_conflict closes the sheet, so the next sheet offers the reason that was not applied.
  const [lastReason, setLastReason] = useState(null);

  const commonReasons = COMMON_REASON_KEYS.map((key) => ({
    label: t(`moderation.reject.reasons.${key}.label`),
    text: t(`moderation.reject.reasons.${key}.text`),
  }));
  if (lastReason) {
    commonReasons.push({ label: t('moderation.reject.lastReason'), text: lastReason });
  }

  function handleReject(fields) {
    setLastReason(fields.reason);
    return rejectApplicant(fields);
  }

  const rejectionSheet = (
    <ReasonSheet
      textKey="moderation.reject"
      name={applicant.name}
      commonReasons={commonReasons}
      onSubmit={handleReject}
    />
  );
  const approvalSheet = (
    <VerificationSheet textKey="moderation.approve" user={applicant} onConfirm={approveApplicant} />
  );

  return (
    <ButtonRow>
      <Button
        label={t('moderation.reject.action')}
        variant="secondary"
        isCompact
        isWrite
        onPress={() => openSheet(rejectionSheet)}
      />
      <Button
        label={t('moderation.approve.action')}
        isCompact
        isWrite
        onPress={() => openSheet(approvalSheet)}
      />
    </ButtonRow>
  );
}
