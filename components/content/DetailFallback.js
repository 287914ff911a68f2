import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookmarkList } from '../../api/bookmarks';
import { useChangeBookmark } from '../../hooks/useChangeBookmark';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { LoadFallback } from '../ui/LoadFallback';
import { StatusMessage } from '../ui/StatusMessage';

function UnavailableContent({ targetType, targetId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeBookmark = useChangeBookmark();
  const { items: bookmarks = [] } = useBookmarkList(targetType);
  const isBookmarked = bookmarks.some((bookmark) => bookmark.targetId === targetId);

  function removeBookmark() {
    changeBookmark({ targetType, targetId, isBookmarked: false });
    showToast(t('bookmarks.removed'));
    navigation.goBack();
  }

  return (
    <StatusMessage
      icon="eye-off-outline"
      tone="neutral"
      title={t('content.unavailable.title')}
      message={t('content.unavailable.message')}
    >
      {isBookmarked ? (
        <Button label={t('bookmarks.remove')} isWrite onPress={removeBookmark} />
      ) : (
        <Button label={t('common.goBack')} variant="secondary" onPress={navigation.goBack} />
      )}
    </StatusMessage>
  );
}

/** Replaces a detail whose usePostDetail `result` is loading, failed or no longer available. */
export function DetailFallback({ result, targetType, targetId }) {
  if (result.data === null) {
    return <UnavailableContent targetType={targetType} targetId={targetId} />;
  }
  return <LoadFallback result={result} />;
}
