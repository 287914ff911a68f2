// Pushes also use these headlines, so none may include a title or other clinical text.

const VERIFICATION_TEXTS = {
  approved: 'You’re verified',
  rejected: 'Your application wasn’t approved',
  reinstated: 'Your account was reinstated',
};

const CONTENT_NOUNS = { query: 'query', reply: 'reply', hub: 'Learning Hub item' };

const REMOVAL_REASONS = {
  patient_details: 'patient details',
  unsafe_advice: 'unsafe advice',
  outdated: 'out of date',
  abusive: 'abusive content',
  advertising: 'advertising',
  other: 'against the community rules',
};

const ADVICE_PREDICATES = {
  correction: 'was corrected',
  superseded: 'was superseded',
  withdrawn: 'was withdrawn',
  hidden: 'was hidden from the Data Bank',
  removed: 'was removed by a moderator',
  restored: 'is back in the Data Bank',
};

export function formatVerificationText({ outcome }) {
  return VERIFICATION_TEXTS[outcome];
}

export function formatReplyText({ isOwnQuery }, actorName) {
  return `${actorName} replied to ${isOwnQuery ? 'your query' : 'a query you follow'}`;
}

export function formatHelpRequestText({ subject }) {
  return subject?.categoryName
    ? `Can you help with this ${subject.categoryName} query?`
    : 'Can you help with this query?';
}

export function formatReportOutcomeText({ outcome, targetType, reason }) {
  const noun = CONTENT_NOUNS[targetType];
  const textsByOutcome = {
    dismissed: `A ${noun} you reported was reviewed and kept`,
    deleted: `A ${noun} you reported was deleted by its author`,
    removed: `A ${noun} you reported was removed`,
    own_content_removed: reason
      ? `Your ${noun} was removed: ${REMOVAL_REASONS[reason]}`
      : `Your ${noun} was removed by a moderator`,
  };
  return textsByOutcome[outcome];
}

function describeAdvice({ isOwnQuery, isOwnAdvice }) {
  if (isOwnAdvice) {
    return 'Your advice';
  }
  return isOwnQuery ? 'Advice you accepted' : 'Advice you may have relied on';
}

export function formatAdviceNoticeText(notification) {
  if (notification.isNoticeErased) {
    return 'A notice on this advice was erased by a moderator';
  }
  if (notification.outcome === 'edited') {
    return 'A reply you agreed with was edited, so your agreement was cleared';
  }
  const { outcome, hasNotice } = notification;
  const text = `${describeAdvice(notification)} ${ADVICE_PREDICATES[outcome]}`;
  return outcome === 'restored' && hasNotice ? `${text}, with a notice` : text;
}

export function formatModerationAlertText({ outcome, reason }) {
  if (outcome === 'daily_summary') {
    return 'Applicants, reports or registration checks are waiting';
  }
  return reason === 'patient_details'
    ? 'A post was reported for patient details'
    : 'Advice was reported as unsafe';
}
