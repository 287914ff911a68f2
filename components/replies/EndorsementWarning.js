import { useTranslation } from 'react-i18next';
import { useReplyList } from '../../api/replies';
import { Notice } from '../ui/Notice';

/** Warns the author of `reply` that an edit deletes its endorsements. */
export function EndorsementWarning({ reply }) {
  const { t } = useTranslation();
  const { items: replies } = useReplyList(reply.queryId);
  const { endorsementCount } = replies?.find(({ id }) => id === reply.id) ?? reply;
  if (endorsementCount === 0) {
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
