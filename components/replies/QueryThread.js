import { useTranslation } from 'react-i18next';
import { useReadStatus } from '../../context/ReadStatusContext';
import { useCurrentUserId } from '../../store/sessionStore';
import { getQueryAdviceStatus } from '../../utils/advice';
import { PaginatedList } from '../lists/PaginatedList';
import { QueryOverview } from '../queries/QueryOverview';
import { Text } from '../ui/Text';
import { ReplyCard } from './ReplyCard';

export function QueryThread({ ref, query, queryResult, repliesResult }) {
  const { t } = useTranslation();
  const isQueryOpen = query.state === 'open';
  const isQueryAuthor = query.authorId === useCurrentUserId();
  useReadStatus(queryResult);

  function renderReply({ item: reply }) {
    return (
      <ReplyCard
        key={reply.id}
        reply={reply}
        isQueryOpen={isQueryOpen}
        isQueryAuthor={isQueryAuthor}
        queryEditedAt={query.editedAt}
        queryAdviceStatus={getQueryAdviceStatus(query)}
      />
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
      ref={ref}
      result={repliesResult}
      header={<QueryOverview query={query} />}
      renderItem={renderReply}
      emptyState={emptyState}
      onReload={reloadThread}
    />
  );
}
