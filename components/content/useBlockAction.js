import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useUnblockUser } from '../../hooks/useUnblockUser';
import { BlockSheet } from './BlockSheet';

/** Returns the MenuButton action that blocks or unblocks `author`, or null for a former member. */
export function useBlockAction({ author, isAuthorBlocked }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { runAction: unblockAuthor } = useUnblockUser(author);

  if (!author) {
    return null;
  }
  if (isAuthorBlocked) {
    return {
      icon: 'person-add-outline',
      label: t('content.unblock.action', { name: author.name }),
      isWrite: true,
      onPress: unblockAuthor,
    };
  }
  return {
    icon: 'ban-outline',
    label: t('content.block.action', { name: author.name }),
    isWrite: true,
    onPress: () => openSheet(<BlockSheet user={author} />),
  };
}
