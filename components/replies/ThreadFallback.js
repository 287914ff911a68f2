import { useStoredPost } from '../../api/posts/postDetails';
import { useReadStatus } from '../../context/ReadStatusContext';
import { Byline } from '../content/Byline';
import { ConditionTags } from '../content/ConditionTags';
import { DetailFallback } from '../content/DetailFallback';
import { SavedSubsetNotice } from '../lists/SavedSubsetNotice';
import { BodyText } from '../ui/BodyText';
import { Title } from '../ui/Title';
import { ReplyCard } from './ReplyCard';

function SavedSourceQuery({ entry, repliesResult }) {
  useReadStatus(repliesResult);
  return (
    <>
      <SavedSubsetNotice />
      <Title selectable>{entry.title}</Title>
      <Byline author={entry.queryAuthor} />
      <BodyText text={entry.queryBody} />
      <ConditionTags conditions={entry.conditionTags} />
      <ReplyCard reply={repliesResult.items[0]} />
    </>
  );
}

/** Replaces a thread whose query is not stored. A stored entry supplies part of it offline. */
export function ThreadFallback({ queryId, queryResult, repliesResult }) {
  const entry = useStoredPost({ targetType: 'databank', targetId: queryId });
  if (entry && repliesResult.isSavedSubset) {
    return <SavedSourceQuery entry={entry} repliesResult={repliesResult} />;
  }
  return <DetailFallback result={queryResult} targetType="query" targetId={queryId} />;
}
