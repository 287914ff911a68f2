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

/** Returns a notification's headline. Without `actorName`, it names nobody. */
export function formatNotificationText(notification, actorName = 'A member') {
  switch (notification.kind) {
    case 'reply':
      return notification.isOwnQuery
        ? `${actorName} replied to your query`
        : `${actorName} replied to a query you follow`;
    case 'accepted':
      return 'Your advice was accepted';
    case 'verification':
      return VERIFICATION_TEXTS[notification.outcome];
    default:
      return formatReportOutcomeText(notification);
  }
}
