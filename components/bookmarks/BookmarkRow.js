import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useChangeBookmark } from '../../hooks/useChangeBookmark';
import { showToast } from '../../store/toastStore';
import { EntryCard } from '../databank/EntryCard';
import { HubItemCard } from '../hub/HubItemCard';
import { QueryCard } from '../queries/QueryCard';
import { IconButton } from '../ui/IconButton';
import { SwipeToRemove } from './SwipeToRemove';
import { UnavailableBookmarkCard } from './UnavailableBookmarkCard';

const CARD_BY_TARGET_TYPE = { query: QueryCard, databank: EntryCard, hub: HubItemCard };

export const BookmarkRow = memo(function BookmarkRow({ bookmark }) {
  const { t } = useTranslation();
  const changeBookmark = useChangeBookmark();
  const { targetType, targetId, target, createdAt } = bookmark;
  const PostCard = CARD_BY_TARGET_TYPE[targetType];

  function removeBookmark() {
    changeBookmark({ targetType, targetId, isBookmarked: false });
    // The server rejects a new bookmark of an unavailable target.
    const undoAction = target && {
      label: t('common.undo'),
      onPress: () => changeBookmark({ targetType, targetId, createdAt, isBookmarked: true }),
    };
    showToast(t('bookmarks.removed'), undoAction);
  }

  return (
    <SwipeToRemove onRemove={removeBookmark}>
      {target ? (
        <PostCard post={target} style={styles.card} />
      ) : (
        <UnavailableBookmarkCard bookmark={bookmark} onRemove={removeBookmark} />
      )}
      {target && (
        <View style={styles.removeButton}>
          <IconButton
            icon="bookmark"
            size={20}
            color="primary"
            label={t('bookmarks.removeNamed', { title: target.title })}
            isWrite
            onPress={removeBookmark}
          />
        </View>
      )}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  card: { paddingRight: MIN_TOUCH_SIZE },
  removeButton: { position: 'absolute', top: SPACING.xs, right: 0 },
});
