import { useTranslation } from 'react-i18next';
import { useDeleteReply } from '../../api/writes/replies';
import { useUnblockUser } from '../../hooks/useUnblockUser';
import { useCurrentUserId } from '../../store/sessionStore';
import { useContentActions } from '../content/useContentActions';
import { MenuButton } from '../sheets/MenuButton';

export function ReplyMenu({ reply, isQueryOpen }) {
  const { t } = useTranslation();
  const actions = useContentActions();
  const deleteReply = useDeleteReply(reply);
  const { runAction: unblockAuthor } = useUnblockUser(reply.author);
  const isAuthor = reply.authorId === useCurrentUserId();
  const isEditable = isAuthor && isQueryOpen;

  return (
    <MenuButton
      title={t('queries.reply.menu')}
      size={20}
      color="textSecondary"
      isAtCardEdge
      actions={[
        isEditable && actions.buildEditAction(t('queries.reply.edit'), 'EditReply', { reply }),
        isEditable &&
          actions.buildDeleteAction({ textKey: 'queries.reply.deletion', onDelete: deleteReply }),
        !isAuthor && actions.buildReportAction('reply', reply.id),
        !isAuthor && !reply.isAuthorBlocked && actions.buildBlockAction(reply.author),
        reply.isAuthorBlocked && {
          icon: 'person-add-outline',
          label: t('content.unblock.action', { name: reply.author.name }),
          isWrite: true,
          onPress: unblockAuthor,
        },
      ]}
    />
  );
}
