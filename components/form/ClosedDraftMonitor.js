import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIsCpdRecordDeleted } from '../../api/cpd';
import { useHubItemDetail } from '../../api/hub';
import { useOwnReplyQueryId } from '../../api/ownReply';
import { useQueryDetail } from '../../api/queries';
import { useOpenSheet } from '../../context/SheetContext';
import { deleteDraft, getDraft, useClosedDraftKeys } from '../../store/draftStore';
import { moveDraftToNotice } from '../../store/noticeDrafts';
import { usePendingRequest } from '../../store/pendingRequestStore';
import { useCurrentUserId } from '../../store/sessionStore';
import { getUneditableReason, getUserDraftKey, parseDraftKey } from '../../utils/drafts';
import { UnsavedDraftSheet } from './UnsavedDraftSheet';

/** Opens an UnsavedDraftSheet while `reason` is set, unless the draft's request is in flight. */
function useDraftOffer(draftKey, reason, onAddNotice) {
  const userId = useCurrentUserId();
  const openSheet = useOpenSheet();
  const pendingRequest = usePendingRequest(getUserDraftKey(userId, draftKey));
  const shouldOffer = Boolean(reason) && !pendingRequest;

  const offerDraft = useEffectEvent(() =>
    openSheet(
      <UnsavedDraftSheet
        draft={getDraft(userId, draftKey)}
        reason={reason}
        onAddNotice={onAddNotice}
        onDeleteDraft={() => deleteDraft(userId, draftKey)}
      />,
    ),
  );

  useEffect(() => (shouldOffer ? offerDraft() : undefined), [shouldOffer]);
}

function QueryMonitor({ draftKey, id }) {
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const { data: query } = useQueryDetail(id);

  function handleAddNotice() {
    moveDraftToNotice(userId, { draftKey, entryId: id });
    navigation.navigate('NewNotice', { entryId: id });
  }

  useDraftOffer(draftKey, getUneditableReason(query, parseDraftKey(draftKey).id), handleAddNotice);
  return null;
}

function HubItemMonitor({ draftKey, id }) {
  const { data: hubItem } = useHubItemDetail(id);
  useDraftOffer(draftKey, hubItem === null && 'unavailable');
  return null;
}

function ReplyMonitor({ draftKey, id }) {
  const { data: queryId } = useOwnReplyQueryId(id);
  useDraftOffer(draftKey, queryId === null && 'unavailable');
  return queryId ? <QueryMonitor draftKey={draftKey} id={queryId} /> : null;
}

function CpdRecordMonitor({ draftKey, id }) {
  useDraftOffer(draftKey, useIsCpdRecordDeleted(id) && 'recordDeleted');
  return null;
}

/** The key of a new reply's or notice's draft holds the `id` of its query. */
function ParentQueryMonitor({ draftKey, id }) {
  const { data: query } = useQueryDetail(id);
  useDraftOffer(draftKey, query === null && 'queryUnavailable');
  return null;
}

const MONITOR_BY_DRAFT_KIND = {
  query: QueryMonitor,
  hubItem: HubItemMonitor,
  reply: ReplyMonitor,
  cpdRecord: CpdRecordMonitor,
  newReply: ParentQueryMonitor,
  newNotice: ParentQueryMonitor,
};

/** Opens an UnsavedDraftSheet for each draft whose form can no longer be opened. */
export function ClosedDraftMonitor() {
  const draftKeys = useClosedDraftKeys(useCurrentUserId());

  return draftKeys.map((draftKey) => {
    const { kind, id } = parseDraftKey(draftKey);
    const Monitor = MONITOR_BY_DRAFT_KIND[kind];
    return Monitor && id !== 'new' && <Monitor key={draftKey} draftKey={draftKey} id={id} />;
  });
}
