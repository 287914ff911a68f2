import { createBookmark } from '../../src/modules/bookmarks/bookmarks.service.js';
import {
  dismissReports,
  removeReportedTarget,
} from '../../src/modules/reports/decisions.service.js';
import { createReport } from '../../src/modules/reports/reports.service.js';

/** `event` creates `target`, which is `{ targetType, targetId }`. */
export function scheduleBookmarks(
  { pool, timeline, userIds },
  { bookmarkedBy = [] },
  { event, target },
) {
  for (const userKey of bookmarkedBy) {
    timeline.scheduleAfter(event, '30m', () =>
      createBookmark(pool, { ...target, userId: userIds[userKey] }),
    );
  }
}

/** Schedules the reports on `target`, and the moderator's decision if there is one. */
export function scheduleReports({ pool, timeline, userIds }, post, { event, target }) {
  const { reports = [], dismissal, removal } = post;

  for (const { reporter, delay, reason, note } of reports) {
    timeline.scheduleAfter(event, delay, () =>
      createReport(pool, { reporterId: userIds[reporter], input: { ...target, reason, note } }),
    );
  }
  if (dismissal) {
    timeline.scheduleAfter(event, dismissal.delay, () =>
      dismissReports(pool, { target, moderatorId: userIds[dismissal.moderator] }),
    );
  }
  if (removal) {
    timeline.scheduleAfter(event, removal.delay, () =>
      removeReportedTarget(pool, { target, moderatorId: userIds[removal.moderator] }),
    );
  }
}
