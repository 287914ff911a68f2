import { ADVICE_STATUSES } from '../constants/adviceStatuses';
import { getNoticeKind } from './advice';

function getSeverity(notice) {
  return Object.keys(ADVICE_STATUSES).indexOf(getNoticeKind(notice));
}

/** Returns `notices` with the most severe kind first. The stable sort keeps each kind newest first. */
export function sortNotices(notices) {
  return [...notices].sort((first, second) => getSeverity(second) - getSeverity(first));
}
