import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHubItemList } from '../../api/hub';
import { useQueryList } from '../../api/queries';
import { useOwnReplyList } from '../../api/replies';
import { HubItemList } from '../../components/hub/HubItemList';
import { NoHubItems } from '../../components/hub/NoHubItems';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Toolbar } from '../../components/layout/Toolbar';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { AskQueryButton } from '../../components/queries/AskQueryButton';
import { QueryList } from '../../components/queries/QueryList';
import { OwnReplyCard } from '../../components/replies/OwnReplyCard';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useCurrentUserId } from '../../store/sessionStore';
import { buildOptions } from '../../utils/labels';

function renderOwnReply({ item }) {
  return <OwnReplyCard reply={item} />;
}

function OwnQueries() {
  const { t } = useTranslation();
  const queriesResult = useQueryList({ authorId: useCurrentUserId() });
  const emptyState = (
    <StatusMessage icon="chatbubbles-outline" title={t('profile.myPosts.noQueries')}>
      <AskQueryButton />
    </StatusMessage>
  );
  return <QueryList result={queriesResult} emptyState={emptyState} />;
}

function OwnReplies() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const repliesResult = useOwnReplyList();
  const emptyState = (
    <StatusMessage icon="chatbubble-outline" title={t('profile.myPosts.noReplies')}>
      <Button
        label={t('bookmarks.browse.query')}
        onPress={() => navigation.popTo('Home', { screen: 'Queries' })}
      />
    </StatusMessage>
  );
  return (
    <PaginatedList result={repliesResult} renderItem={renderOwnReply} emptyState={emptyState} />
  );
}

function OwnHubItems() {
  const { t } = useTranslation();
  const hubItemsResult = useHubItemList({ authorId: useCurrentUserId() });
  return (
    <HubItemList
      result={hubItemsResult}
      emptyState={<NoHubItems title={t('profile.myPosts.noHubItems')} />}
    />
  );
}

const LIST_BY_POST_TYPE = { query: OwnQueries, reply: OwnReplies, hub: OwnHubItems };

export function MyPostsScreen() {
  const { t } = useTranslation();
  const [postType, setPostType] = useState('query');
  const OwnPostList = LIST_BY_POST_TYPE[postType];
  const title = t('profile.myPosts.title');

  return (
    <Screen header={<BackHeader title={title} />}>
      <Toolbar>
        <SegmentedControl
          label={title}
          options={buildOptions(Object.keys(LIST_BY_POST_TYPE), 'PostType')}
          value={postType}
          onChange={setPostType}
        />
      </Toolbar>
      <OwnPostList />
    </Screen>
  );
}
