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
  markReplyRemoved,
  setReplyHiddenByReports,
} from '../queries/replies.repository.js';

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

export function setTargetHidden(db, { targetType, targetId }, isHidden) {
  return WRITERS_BY_TARGET_TYPE[targetType].setHidden(db, targetId, isHidden);
}

export function markTargetRemoved(db, { targetType, targetId }) {
  return WRITERS_BY_TARGET_TYPE[targetType].markRemoved(db, targetId);
}

export function eraseTargetText(db, { targetType, targetId }) {
  return WRITERS_BY_TARGET_TYPE[targetType].eraseText(db, targetId);
}
