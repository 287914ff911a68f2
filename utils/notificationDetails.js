import { t } from '../i18n';
import { formatDate } from './dates';

function describeUntitledSubject({ subject, targetType }) {
  const date = formatDate(subject.postedAt);
  if (targetType === 'hub') {
    return t('notifications.subject.hubItem', { date });
  }
  return subject.categoryName
    ? t('notifications.subject.categorisedQuery', { category: subject.categoryName, date })
    : t('notifications.subject.query', { date });
}

/** Returns the line under a notification's headline, which identifies its post. */
export function formatNotificationDetail(notification) {
  const { subject, target, targetType, outcome } = notification;
  const title = target?.title ?? subject?.title;
  if (title) {
    return targetType === 'reply' ? t('notifications.subject.reply', { title }) : title;
  }
  if (subject) {
    return describeUntitledSubject(notification);
  }
  return t([`notifications.outcomes.${outcome}`, 'content.unavailable.title']);
}
