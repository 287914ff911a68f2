import { useTranslation } from 'react-i18next';
import { useChangeBookmark } from '../../hooks/useChangeBookmark';
import { IconButton } from '../ui/IconButton';

export function BookmarkButton({ targetType, target }) {
  const { t } = useTranslation();
  const changeBookmark = useChangeBookmark();
  const { id: targetId, isBookmarked } = target;

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'text'}
      label={isBookmarked ? t('bookmarks.remove') : t('bookmarks.add')}
      isWrite
      onPress={() => changeBookmark({ targetType, targetId, isBookmarked: !isBookmarked })}
    />
  );
}
