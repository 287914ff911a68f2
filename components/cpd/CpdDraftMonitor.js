import { useEffect } from 'react';
import { usePostDetail } from '../../api/posts/postDetails';
import { unlinkCpdDraft, useLinkedCpdDraftKeys } from '../../store/cpdDrafts';
import { getDraft } from '../../store/draftStore';
import { useCurrentUserId } from '../../store/sessionStore';

function PostMonitor({ userId, draftKey, draft: { targetType, targetId } }) {
  const { data: post } = usePostDetail({ targetType, targetId });

  useEffect(() => {
    if (post === null) {
      unlinkCpdDraft(userId, draftKey);
    }
  }, [post, userId, draftKey]);

  return null;
}

/** Calls unlinkCpdDraft for each closed CPD draft whose post is unavailable. */
export function CpdDraftMonitor() {
  const userId = useCurrentUserId();
  return useLinkedCpdDraftKeys(userId).map((draftKey) => (
    <PostMonitor
      key={draftKey}
      userId={userId}
      draftKey={draftKey}
      draft={getDraft(userId, draftKey)}
    />
  ));
}
