import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQueryDetail } from '../../api/queries';
import { useReplyList } from '../../api/replies';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryMenu } from '../../components/queries/QueryMenu';
import { QueryThread } from '../../components/replies/QueryThread';
import { ReplyComposer } from '../../components/replies/ReplyComposer';
import { ThreadFallback } from '../../components/replies/ThreadFallback';
import { DisclaimerBanner } from '../../components/ui/DisclaimerBanner';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

function QueryDetail({ queryId }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const threadRef = useRef(null);
  const queryResult = useQueryDetail(queryId);
  const repliesResult = useReplyList(queryId);
  const query = queryResult.data;
  useRefetchOnFocus(queryResult);

  // The new reply's row renders after this frame.
  function scrollToNewReply() {
    requestAnimationFrame(() => threadRef.current?.scrollToEnd({ animated: true }));
  }

  const header = (
    <BackHeader title={t('queries.detailTitle')}>
      {query && <BookmarkButton targetType="query" target={query} />}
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
            ref={threadRef}
            query={query}
            queryResult={queryResult}
            repliesResult={repliesResult}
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
          <ReplyComposer queryId={queryId} query={query} onSent={scrollToNewReply} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

/** A push or an app link can change `queryId` on the open screen, whose draft must not follow. */
export function QueryDetailScreen({ route }) {
  const { queryId } = route.params;
  return <QueryDetail key={queryId} queryId={queryId} />;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
