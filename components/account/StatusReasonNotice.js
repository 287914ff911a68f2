import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

/** The moderator's reason for rejecting or suspending `user`. */
export function StatusReasonNotice({ user }) {
  const { t } = useTranslation();
  const reasonByStatus = { rejected: user.rejectReason, suspended: user.suspensionReason };
  const reason = reasonByStatus[user.status];
  if (!reason) {
    return null;
  }
  return (
    <Notice tone="danger" icon="chatbox-ellipses" title={t('common.reason')} message={reason} />
  );
}
