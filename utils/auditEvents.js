import { t } from '../i18n';
import { joinDetails } from './text';

function describeCategoryChange({ previousCategoryName, categoryName }) {
  return t('moderation.auditLog.categoryChange', {
    previousName: previousCategoryName ?? t('content.uncategorised'),
    name: categoryName,
  });
}

function describeUserEvent({ reason }) {
  return { details: [reason && t('common.quote', { text: reason })] };
}

/** Only category_updated has previousCategoryName, which equals categoryName for a reordering. */
function describeCategoryEvent(event) {
  if (!event.previousCategoryName) {
    return {};
  }
  if (event.previousCategoryName === event.categoryName) {
    return { title: t('moderation.auditLog.categoryMoved') };
  }
  return {
    title: t('moderation.auditLog.categoryRenamed'),
    subject: describeCategoryChange(event),
  };
}

function describePostEvent(event) {
  const { action, targetType, authorName, categoryName, reason } = event;
  const isCategoryChange = action === 'entry_category_changed' && categoryName;
  const postTitle = event.queryTitle ?? event.targetName;
  const authorship = t(`moderation.auditLog.authorship.${targetType}`, {
    name: authorName ?? t('moderation.auditLog.formerAuthor'),
  });

  return {
    subject: postTitle ?? joinDetails(authorship, categoryName),
    details: [
      postTitle && authorship,
      isCategoryChange && describeCategoryChange(event),
      reason && t('moderation.auditLog.reason', { reason: t(`enums.ReportReason.${reason}`) }),
    ],
  };
}

const DESCRIBER_BY_TARGET_TYPE = {
  user: describeUserEvent,
  category: describeCategoryEvent,
  query: describePostEvent,
  reply: describePostEvent,
  hub: describePostEvent,
  databank: describePostEvent,
};

/** Returns the texts of an audit log row: `title`, `subject`, `details` and `actorName`. */
export function describeAuditEvent(event) {
  const { action, targetType, targetName, moderatorId, moderatorName } = event;
  const { title, subject, details = [] } = DESCRIBER_BY_TARGET_TYPE[targetType]?.(event) ?? {};
  const missingTargetName =
    targetType === 'user' ? t('common.formerMember') : t('content.unavailable.title');

  return {
    title: title ?? t(`enums.AuditAction.${action}`),
    subject: subject ?? targetName ?? missingTargetName,
    details: details.filter(Boolean),
    actorName: moderatorId
      ? (moderatorName ?? t('common.formerMember'))
      : t('moderation.auditLog.operator'),
  };
}
