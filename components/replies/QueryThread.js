import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useReadStatus } from '../../context/ReadStatusContext';
import { useCurrentUserId } from '../../store/sessionStore';
import { getQueryAdviceStatus } from '../../utils/advice';
import { PaginatedList } from '../lists/PaginatedList';
import { QueryOverview } from '../queries/QueryOverview';
import { Text } from '../ui/Text';
import { NewRepliesDivider } from './NewRepliesDivider';
import { ReplyCard } from './ReplyCard';
import { useMarkThreadRead } from './useMarkThreadRead';

// With fewer read replies, the first new one is within about a screen of the heading.
const MIN_READ_COUNT_FOR_JUMP = 3;

/** Returns the first `query.newReplies` of this visit. Reading the thread clears that field. */
function useInitialNewReplies(query) {
  const [newReplies, setNewReplies] = useState(query.newReplies);
  if (!newReplies && query.newReplies) {
    setNewReplies(query.newReplies);
  }
  return newReplies;
}

/** `linkedReply` is the `{ id, isNew }` of a notification's reply. Other props go to PaginatedList. */
export function QueryThread({
  query,
  queryResult,
  repliesResult,
  linkedReply,
  onScrollToReply,
  ...props
}) {
  const { t } = useTranslation();
  const isQueryOpen = query.state === 'open';
  const isQueryAuthor = query.authorId === useCurrentUserId();
  useReadStatus(queryResult);
  const replies = repliesResult.isSavedSubset ? [] : repliesResult.items;
  const newReplies = useInitialNewReplies(query);
  useMarkThreadRead(query, replies);

  function isNewReply({ id, createdAt }) {
    const isLinkedAndNew = linkedReply?.isNew && id === linkedReply.id;
    return isLinkedAndNew || (newReplies && createdAt >= newReplies.since);
  }

  const firstNewReply = replies?.find(isNewReply);
  const hasJumpButton =
    newReplies && query.replyCount - newReplies.count >= MIN_READ_COUNT_FOR_JUMP;

  function renderReply({ item: reply }) {
    const isHighlighted = reply.id === linkedReply?.id;
    const highlightProps = { role: 'group', 'aria-label': t('queries.reply.highlighted') };
    return (
      <View style={styles.row} {...(isHighlighted && highlightProps)}>
        {reply.id === firstNewReply?.id && <NewRepliesDivider />}
        <ReplyCard
          key={reply.id}
          reply={reply}
          isHighlighted={isHighlighted}
          isByAsker={reply.authorId !== null && reply.authorId === query.authorId}
          isQueryOpen={isQueryOpen}
          isQueryAuthor={isQueryAuthor}
          queryEditedAt={query.editedAt}
          queryAdviceStatus={getQueryAdviceStatus(query)}
        />
      </View>
    );
  }

  function reloadThread() {
    return Promise.all([queryResult.refetch(), repliesResult.reloadList()]);
  }

  const emptyState = isQueryOpen ? (
    <Text color="textSecondary">
      {isQueryAuthor ? t('queries.reply.emptyForAuthor') : t('queries.reply.empty')}
    </Text>
  ) : null;

  return (
    <PaginatedList
      result={repliesResult}
      header={
        <QueryOverview
          query={query}
          onJumpToNewReplies={hasJumpButton && (() => onScrollToReply(isNewReply))}
        />
      }
      renderItem={renderReply}
      ItemSeparatorComponent={null}
      emptyState={emptyState}
      onReload={reloadThread}
      {...props}
    />
  );
}

// Each row has its own gap, because scrollToIndex ignores the list's padding after the last row.
const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
