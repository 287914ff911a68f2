const VERIFICATION_TEXTS = {
  approved: 'You’re verified',
  rejected: 'Your application wasn’t approved',
  reinstated: 'Your account was reinstated',
};

const CONTENT_NOUNS = { query: 'query', reply: 'reply', hub: 'Learning Hub item' };

function formatReportOutcomeText({ outcome, targetType }) {
  const noun = CONTENT_NOUNS[targetType];
  const textsByOutcome = {
    dismissed: `A ${noun} you reported was reviewed and kept`,
    removed: `A ${noun} you reported was removed`,
    own_content_removed: `Your ${noun} was removed by a moderator`,
  };
  return textsByOutcome[outcome];
}

function formatReplyText({ isOwnQuery }, actorName) {
  return `${actorName} replied to ${isOwnQuery ? 'your query' : 'a query you follow'}`;
}

/**
 * Describes each NotificationKind in openapi.yaml.
 *
 * - `formatText(notification, actorName)` returns the headline.
 * - `pushSwitchColumn` names the boolean column of `users` that enables its pushes, if any.
 * - `isPushedToApplicants` also sends its pushes while status is pending or rejected.
 * - `isPushSilent` omits the iOS sound, and `pushChannelId` replaces the Android channel default.
 */
export const NOTIFICATION_KINDS = {
  reply: { formatText: formatReplyText, pushSwitchColumn: 'push_replies' },
  accepted: { formatText: () => 'Your advice was accepted', pushSwitchColumn: 'push_accepted' },
  verification: {
    formatText: ({ outcome }) => VERIFICATION_TEXTS[outcome],
    isPushedToApplicants: true,
  },
  report_outcome: { formatText: formatReportOutcomeText },
};

/** Returns a notification's headline. The default `actorName` identifies no user. */
export function formatNotificationText(notification, actorName = 'A member') {
  return NOTIFICATION_KINDS[notification.kind].formatText(notification, actorName);
}
