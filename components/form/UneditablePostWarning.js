import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStoredPost } from '../../api/posts/postDetails';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { moveDraftToNotice } from '../../store/noticeDrafts';
import { useCurrentUserId } from '../../store/sessionStore';
import { getUneditableReason, parseDraftKey } from '../../utils/drafts';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';

/** Renders in the edit form of `draftKey` when `queryId` becomes resolved or unavailable. */
export function UneditablePostWarning({ queryId, draftKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const query = useStoredPost({ targetType: 'query', targetId: queryId });
  const reason = getUneditableReason(query, parseDraftKey(draftKey).id);
  const message = reason && t(`forms.unsavedEdit.${reason}`);
  useAnnouncement(message);
  if (!reason) {
    return null;
  }

  function handleAddNotice() {
    moveDraftToNotice(userId, { draftKey, entryId: queryId });
    navigation.replace('NewNotice', { entryId: queryId });
  }

  return (
    <Notice tone="danger" icon="alert-circle" message={message}>
      {reason === 'accepted' && (
        <TextButton
          label={t('notices.add')}
          color="danger"
          alignSelf="flex-start"
          onPress={handleAddNotice}
        />
      )}
    </Notice>
  );
}
