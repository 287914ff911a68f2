import { useReadStatus } from '../../context/ReadStatusContext';
import { Byline } from '../content/Byline';
import { ConditionTags } from '../content/ConditionTags';
import { SavedSubsetNotice } from '../lists/SavedSubsetNotice';
import { BodyText } from '../ui/BodyText';
import { Title } from '../ui/Title';
import { ReplyCard } from './ReplyCard';

/** Replaces a thread that cannot be loaded with the part of it that its stored `entry` holds. */
export function SavedSourceQuery({ entry, repliesResult }) {
  useReadStatus(repliesResult);
  return (
    <>
      <SavedSubsetNotice />
      <Title selectable>{entry.title}</Title>
      <Byline author={entry.queryAuthor} />
      <BodyText text={entry.queryBody} />
      <ConditionTags conditions={entry.conditionTags} />
      <ReplyCard reply={repliesResult.items[0]} queryEditedAt={null} />
    </>
  );
}
