import {
  eraseHubItemText,
  markHubItemRemoved,
  setHubItemHiddenByReports,
} from '../hub/hub.repository.js';
import {
  eraseQueryText,
  markQueryRemoved,
  setQueryHiddenByReports,
} from '../queries/queries.repository.js';
import {
  eraseReplyText,
  findQueryIdByReplyId,
  markReplyRemoved,
  setReplyHiddenByReports,
} from '../queries/replies.repository.js';
import { indexPosts } from '../search/indexer.service.js';

const WRITERS_BY_TARGET_TYPE = {
  query: {
    setHidden: setQueryHiddenByReports,
    markRemoved: markQueryRemoved,
    eraseText: eraseQueryText,
  },
  reply: {
    setHidden: setReplyHiddenByReports,
    markRemoved: markReplyRemoved,
    eraseText: eraseReplyText,
  },
  hub: {
    setHidden: setHubItemHiddenByReports,
    markRemoved: markHubItemRemoved,
    eraseText: eraseHubItemText,
  },
};

/** A reply is indexed as part of its query. */
async function indexTarget(db, { targetType, targetId }) {
  return targetType === 'reply'
    ? indexPosts(db, 'query', [await findQueryIdByReplyId(db, targetId)])
    : indexPosts(db, targetType, [targetId]);
}

export async function setTargetHidden(db, { targetType, targetId }, isHidden) {
  await WRITERS_BY_TARGET_TYPE[targetType].setHidden(db, targetId, isHidden);
  await indexTarget(db, { targetType, targetId });
}

export async function markTargetRemoved(db, { targetType, targetId }) {
  await WRITERS_BY_TARGET_TYPE[targetType].markRemoved(db, targetId);
  await indexTarget(db, { targetType, targetId });
}

export async function eraseTargetText(db, { targetType, targetId }) {
  await WRITERS_BY_TARGET_TYPE[targetType].eraseText(db, targetId);
  await indexTarget(db, { targetType, targetId });
}
