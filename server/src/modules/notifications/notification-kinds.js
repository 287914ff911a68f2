import {
  formatAdviceNoticeText,
  formatHelpRequestText,
  formatModerationAlertText,
  formatReplyText,
  formatReportOutcomeText,
  formatVerificationText,
} from './notification-texts.js';

/**
 * Describes each NotificationKind in openapi.yaml.
 *
 * - `formatText(notification, actorName)` returns the headline.
 * - `pushSwitchColumn` names the boolean column of `users` that enables its pushes, if any.
 * - `isPushedToApplicants` also sends its pushes while status is pending or rejected.
 * - `isPushSilent` omits the iOS sound, and `pushChannelId` replaces the Android channel default.
 * - `pushText` replaces the headline in a push.
 * - `isTargetRequired` cancels a queued push whose target has become unavailable.
 */
export const NOTIFICATION_KINDS = {
  reply: { formatText: formatReplyText, pushSwitchColumn: 'push_replies' },
  accepted: { formatText: () => 'Your advice was accepted', pushSwitchColumn: 'push_accepted' },
  verification: { formatText: formatVerificationText, isPushedToApplicants: true },
  report_outcome: { formatText: formatReportOutcomeText },
  advice_notice: { formatText: formatAdviceNoticeText },
  moderation_alert: { formatText: formatModerationAlertText },
  help_request: {
    formatText: formatHelpRequestText,
    pushText: 'Can you help a colleague with a query?',
    pushSwitchColumn: 'push_help_requests',
    isPushSilent: true,
    pushChannelId: 'help-requests',
    isTargetRequired: true,
  },
  accept_reminder: {
    formatText: () => 'Did a reply answer your query?',
    pushSwitchColumn: 'push_replies',
    isTargetRequired: true,
  },
};

/** Returns a notification's headline. The default `actorName` identifies no user. */
export function formatNotificationText(notification, actorName = 'A member') {
  return NOTIFICATION_KINDS[notification.kind].formatText(notification, actorName);
}
