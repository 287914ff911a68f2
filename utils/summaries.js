import { t } from '../i18n';
import { buildAppLink } from './appLinks';
import { formatLongDate } from './dates';

/** A summary leaves the members' space, so it has no names and no query body. */
export function buildEntrySummary(entry) {
  return [
    entry.title,
    entry.adviceBody,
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
