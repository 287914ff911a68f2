import { getAdviceStatus, getMostSevereStatus } from '../../utils/advice';
import { NoticeList } from '../notices/NoticeList';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { AcceptedAdviceCard } from './AcceptedAdviceCard';

/** The card around a reply in its thread. An accepted reply's notices precede it. */
export function ReplyFrame({ reply, queryAdviceStatus, isHighlighted, children }) {
  if (!reply.accepted) {
    return <Card border={isHighlighted ? 'primary' : 'border'}>{children}</Card>;
  }

  // The query and its replies are fetched separately, so either status can be the newer one.
  const status = getMostSevereStatus([getAdviceStatus(reply), queryAdviceStatus]);
  return (
    <Column gap="sm">
      <NoticeList notices={reply.notices} />
      <AcceptedAdviceCard status={status}>{children}</AcceptedAdviceCard>
    </Column>
  );
}
