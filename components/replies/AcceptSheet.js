import { useTranslation } from 'react-i18next';
import { useQueryDetail } from '../../api/queries';
import { useReplyList } from '../../api/replies';
import { useAcceptReply } from '../../api/writes/queries';
import { useServices } from '../../context/ServicesContext';
import { useTextChangeGuard } from '../../hooks/useTextChangeGuard';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Card } from '../ui/Card';
import { LoadFallback } from '../ui/LoadFallback';
import { Text } from '../ui/Text';
import { AcceptWarnings } from './AcceptWarnings';

function AcceptConfirmation({ reply, isEditedWhileOpen }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const acceptReply = useAcceptReply(reply.queryId);
  const { data: query } = useQueryDetail(reply.queryId);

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
      footnote={t('queries.accept.message')}
      successMessage={t('queries.accept.done')}
      onSuccess={haptics.playLightImpact}
      isApplied={query?.acceptedReplyId === reply.id}
      onConfirm={() => acceptReply(reply)}
    >
      <AcceptWarnings
        reply={reply}
        queryEditedAt={query?.editedAt}
        isEditedWhileOpen={isEditedWhileOpen}
      />
      <Card background="background">
        <Text>{reply.body}</Text>
      </Card>
    </ConfirmSheet>
  );
}

/** Quotes and accepts the thread's latest version of `reply`. */
export function AcceptSheet({ reply }) {
  const { t } = useTranslation();
  const repliesResult = useReplyList(reply.queryId);
  const replies = repliesResult.isSavedSubset ? undefined : repliesResult.items;
  const latestReply = replies?.find(({ id }) => id === reply.id);
  useTextChangeGuard(latestReply?.version);

  if (latestReply) {
    return (
      <AcceptConfirmation
        reply={latestReply}
        isEditedWhileOpen={latestReply.version !== reply.version}
      />
    );
  }
  return (
    <ChoiceSheet
      title={replies ? t('content.unavailable.title') : t('queries.accept.anonymousTitle')}
      choices={[{ label: t('common.cancel'), variant: 'secondary' }]}
    >
      {replies ? (
        <Text color="textSecondary">{t('content.unavailable.message')}</Text>
      ) : (
        <LoadFallback result={repliesResult} cardCount={1} isCompact />
      )}
    </ChoiceSheet>
  );
}
