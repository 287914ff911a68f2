import { useTranslation } from 'react-i18next';
import { useDeleteReply } from '../../api/writes/replies';
import { useCurrentUserId } from '../../store/sessionStore';
import { useBlockAction } from '../content/useBlockAction';
import { useContentActions } from '../content/useContentActions';
import { useAddNoticeAction } from '../notices/useAddNoticeAction';
import { MenuButton } from '../sheets/MenuButton';

export function ReplyMenu({ reply, isQueryOpen }) {
  const { t } = useTranslation();
  const actions = useContentActions();
  const deleteReply = useDeleteReply(reply);
  const blockAction = useBlockAction(reply);
  const addNoticeAction = useAddNoticeAction({ entryId: reply.queryId, adviserId: reply.authorId });
  const isAuthor = reply.authorId === useCurrentUserId();
  const isEditable = isAuthor && isQueryOpen;

  return (
    <MenuButton
      title={t('queries.reply.menu')}
      size={20}
      color="textSecondary"
      isAtCardEdge
      actions={[
        reply.accepted && !reply.isEntryHidden && addNoticeAction,
        isEditable && actions.buildEditAction(t('queries.reply.edit'), 'EditReply', { reply }),
        isEditable &&
          actions.buildDeleteAction({ textKey: 'queries.reply.deletion', onDelete: deleteReply }),
        !isAuthor && actions.buildReportAction('reply', reply.id),
        !isAuthor && blockAction,
        actions.buildRemoveAction('reply', reply),
      ]}
    />
  );
}
