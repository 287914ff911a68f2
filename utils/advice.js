// A copy that version 1 saved has no notices, isEntryHidden or adviceStatus.
import { ADVICE_STATUSES } from '../constants/adviceStatuses';
import { t } from '../i18n';

/** Returns `current` when `statuses` has no AdviceStatus. */
export function getMostSevereStatus(statuses) {
  return Object.keys(ADVICE_STATUSES).findLast((status) => statuses.includes(status)) ?? 'current';
}

/** Returns the AdviceStatus of an entry, a search result or an accepted reply. */
export function getAdviceStatus({ notices = [], isEntryHidden, hidden }) {
  if (isEntryHidden || hidden) {
    return 'hidden';
  }
  return getMostSevereStatus(notices.map(getNoticeKind));
}

export function isWithdrawn(entry) {
  return getAdviceStatus(entry) === 'withdrawn';
}

/** A kind that ADVICE_STATUSES lacks, from a newer server, counts as `correction`. */
export function getNoticeKind({ kind }) {
  return kind in ADVICE_STATUSES ? kind : 'correction';
}

export function getQueryAdviceStatus({ adviceStatus, state, isEntryAvailable }) {
  // A list row updates state but not isEntryAvailable, so that is only a fallback for version 1.
  const isHidden = adviceStatus === undefined && state === 'resolved' && isEntryAvailable === false;
  return getMostSevereStatus([adviceStatus, isHidden && 'hidden']);
}

/** Returns "Correction: …" for the newest notice of the most severe kind, or undefined. */
export function describeLeadingNotice({ notices = [] }) {
  const kind = getAdviceStatus({ notices });
  const notice = notices.find((candidate) => getNoticeKind(candidate) === kind);
  return notice && t('notices.excerpt', { kind: t(`enums.NoticeKind.${kind}`), body: notice.body });
}

/** Returns "Corrected by the adviser". */
export function formatNoticeHeading(notice) {
  const status = t(`enums.AdviceStatus.${getNoticeKind(notice)}`);
  return notice.authorRole === 'adviser'
    ? t('notices.byAdviser', { status })
    : t('notices.byModerator', { status });
}

/** A `reply` that is built from an entry has `predatesQueryEdit` instead of timestamps. */
export function isBeforeQueryEdit(reply, queryEditedAt) {
  if (!reply.createdAt) {
    return Boolean(reply.predatesQueryEdit);
  }
  return Boolean(queryEditedAt) && (reply.editedAt ?? reply.createdAt) < queryEditedAt;
}
