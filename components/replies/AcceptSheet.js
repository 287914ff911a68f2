import { useTranslation } from 'react-i18next';
import { useReplyList } from '../../api/replies';
import { useAcceptReply } from '../../api/writes/queries';
import { playLightHaptic } from '../../services/haptics';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Notice } from '../ui/Notice';

/** `reply` is the version that the author read. If it has changed, the sheet shows the new text. */
export function AcceptSheet({ reply }) {
  const { t } = useTranslation();
  const acceptReply = useAcceptReply(reply.queryId);
  const { items: replies } = useReplyList(reply.queryId);
  const latestReply = replies.find(({ id }) => id === reply.id) ?? reply;

  return (
    <ConfirmSheet
      icon="checkmark-circle"
      tone="success"
      title={
        reply.author
          ? t('queries.accept.title', { name: reply.author.name })
          : t('queries.accept.anonymousTitle')
      }
      message={t('queries.accept.message')}
      confirmLabel={t('queries.accept.confirm')}
      successMessage={t('queries.accept.done')}
      onConfirm={() => acceptReply(latestReply)}
      onSuccess={playLightHaptic}
    >
      {latestReply.version !== reply.version && (
        <Notice
          tone="warning"
          icon="create"
          title={t('queries.accept.replyChanged')}
          message={latestReply.body}
        />
      )}
    </ConfirmSheet>
  );
}
