import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQueryDetail } from '../../api/queries';
import { useReplyList } from '../../api/replies';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { ShareButton } from '../../components/content/ShareButton';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryMenu } from '../../components/queries/QueryMenu';
import { QueryThread } from '../../components/replies/QueryThread';
import { ReplyComposer } from '../../components/replies/ReplyComposer';
import { ThreadFallback } from '../../components/replies/ThreadFallback';
import { useScrollToReply } from '../../components/replies/useScrollToReply';
import { DisclaimerBanner } from '../../components/ui/DisclaimerBanner';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { buildAppLink } from '../../utils/appLinks';

export function QueryDetailScreen({ route }) {
  const { queryId, linkedReply } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const queryResult = useQueryDetail(queryId);
  const repliesResult = useReplyList(queryId);
  const query = queryResult.data;
  useRefetchOnFocus(queryResult);
  const { scrollToReply, listProps } = useScrollToReply(repliesResult, linkedReply);

  function buildShareText() {
    return t('queries.shareText', {
      link: buildAppLink({ targetType: 'query', targetId: queryId }),
    });
  }

  const header = (
    <BackHeader title={t('queries.detailTitle')}>
      {query && <BookmarkButton targetType="query" target={query} />}
      {query && <ShareButton buildText={buildShareText} />}
      {query && <QueryMenu query={query} />}
    </BackHeader>
  );

  return (
    <Screen header={header} banner={<DisclaimerBanner />}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.content}
      >
        {query ? (
          <QueryThread
            query={query}
            queryResult={queryResult}
            repliesResult={repliesResult}
            linkedReply={linkedReply}
            onScrollToReply={scrollToReply}
            {...listProps}
          />
        ) : (
          <ScrollContent isBelowBanner>
            <ThreadFallback
              queryId={queryId}
              queryResult={queryResult}
              repliesResult={repliesResult}
            />
          </ScrollContent>
        )}
        {query !== undefined && (
          <ReplyComposer
            queryId={queryId}
            query={query}
            isQueryRefreshed={queryResult.isFetchedAfterMount && queryResult.isSuccess}
            onSent={(reply) => scrollToReply(({ id }) => id === reply.id)}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
