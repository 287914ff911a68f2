import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueryDetail } from '../../api/queries';
import { useReplyList } from '../../api/replies';
import { useAcceptReply } from '../../api/writes/queries';
import { useServices } from '../../context/ServicesContext';
import { startFullScreenTapGuard } from '../../store/tapGuardStore';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { AcceptWarnings } from './AcceptWarnings';

/** Quotes and accepts the latest version of `reply`, which is the version that opened the sheet. */
export function AcceptSheet({ reply }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const acceptReply = useAcceptReply(reply.queryId);
  const { data: query } = useQueryDetail(reply.queryId);
  const { items: replies } = useReplyList(reply.queryId);
  const latestReply = replies.find(({ id }) => id === reply.id) ?? reply;
  const isEditedWhileOpen = latestReply.version !== reply.version;

  // Ignores a tap that was intended for the previous version.
  useEffect(() => {
    if (isEditedWhileOpen) {
      startFullScreenTapGuard();
    }
  }, [isEditedWhileOpen, latestReply.version]);

  return (
    <ConfirmSheet
      title={
        reply.author
          ? t('queries.accept.title', { name: reply.author.name })
          : t('queries.accept.anonymousTitle')
      }
      confirmLabel={
        isEditedWhileOpen ? t('notices.acceptance.confirmEdited') : t('queries.accept.confirm')
      }
      successMessage={t('queries.accept.done')}
      onConfirm={() => acceptReply(latestReply)}
      onSuccess={haptics.playLightImpact}
    >
      <AcceptWarnings
        reply={latestReply}
        queryEditedAt={query?.editedAt}
        isEditedWhileOpen={isEditedWhileOpen}
      />
      <Card background="background">
        <Text>{latestReply.body}</Text>
      </Card>
      <Text variant="bodySmall" color="textSecondary">
        {t('queries.accept.message')}
      </Text>
    </ConfirmSheet>
  );
}
