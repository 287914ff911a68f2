import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookmarkList } from '../../api/bookmarks';
import { ENUMS } from '../../api/generated/constraints';
import { BookmarkRow } from '../../components/bookmarks/BookmarkRow';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { Toolbar } from '../../components/layout/Toolbar';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { POST_TYPES } from '../../constants/postTypes';
import { buildOptions } from '../../utils/labels';

function renderBookmark({ item }) {
  return <BookmarkRow key={item.id} bookmark={item} />;
}

export function BookmarksScreen({ navigation }) {
  const { t } = useTranslation();
  const [targetType, setTargetType] = useState('query');
  const bookmarksResult = useBookmarkList(targetType);

  const emptyState = (
    <StatusMessage
      icon="bookmark-outline"
      title={t(`bookmarks.empty.${targetType}`)}
      message={t('bookmarks.empty.message')}
    >
      <Button
        label={t(`bookmarks.browse.${targetType}`)}
        onPress={() => navigation.navigate(POST_TYPES[targetType].tabName)}
      />
    </StatusMessage>
  );

  return (
    <Screen header={<TabHeader title={t('bookmarks.title')} />}>
      <Toolbar>
        <SegmentedControl
          label={t('bookmarks.title')}
          options={buildOptions(ENUMS.BookmarkTargetType, 'BookmarkTargetType')}
          value={targetType}
          onChange={setTargetType}
        />
      </Toolbar>
      <PaginatedList
        result={bookmarksResult}
        renderItem={renderBookmark}
        filterKey={targetType}
        emptyState={emptyState}
      />
    </Screen>
  );
}
