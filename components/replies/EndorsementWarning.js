import { useTranslation } from 'react-i18next';
import { useStoredPost } from '../../api/posts/postDetails';
import { useReplyList } from '../../api/replies';
import { getUneditableReason } from '../../utils/drafts';
import { Notice } from '../ui/Notice';

/** Warns the author of `reply` that an edit deletes its endorsements. */
export function EndorsementWarning({ reply }) {
  const { t } = useTranslation();
  const { items: replies } = useReplyList(reply.queryId);
  const { endorsementCount } = replies?.find(({ id }) => id === reply.id) ?? reply;
  const query = useStoredPost({ targetType: 'query', targetId: reply.queryId });
  if (endorsementCount === 0 || getUneditableReason(query, reply.id)) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon="thumbs-up"
      message={t('notices.editClearsEndorsements', { count: endorsementCount })}
    />
  );
}
