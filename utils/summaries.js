import { t } from '../i18n';
import { formatNoticeHeading } from './advice';
import { buildAppLink } from './appLinks';
import { formatLongDate } from './dates';
import { sortNotices } from './noticeOrder';

function formatNotice(notice) {
  return t('notices.summary.notice', {
    heading: formatNoticeHeading(notice),
    date: formatLongDate(notice.createdAt),
    body: notice.body,
  });
}

/** A summary is shared outside the app, so it omits names and `queryBody`. */
export function buildEntrySummary(entry) {
  const { notices = [], adviceBody } = entry;
  return [
    entry.title,
    ...sortNotices(notices).map(formatNotice),
    notices.length > 0 ? t('notices.summary.originalAdvice', { body: adviceBody }) : adviceBody,
    t('databank.summaryAttribution', {
      profession: t(`enums.Profession.${entry.adviceAuthorProfession}`),
      date: formatLongDate(entry.acceptedAt),
    }),
    t('about.disclaimer.banner'),
    buildAppLink({ targetType: 'databank', targetId: entry.id }),
  ].join('\n\n');
}

export function buildHubItemSummary(hubItem) {
  const appLink = buildAppLink({ targetType: 'hub', targetId: hubItem.id });
  return [hubItem.title, hubItem.url, appLink].filter(Boolean).join('\n\n');
}
