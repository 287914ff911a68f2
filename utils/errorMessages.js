import { t } from '../i18n';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const MAX_SHOWN_MINUTES = 90;

function getRateLimitMessage(retryAfterSeconds = SECONDS_PER_MINUTE) {
  const minuteCount = Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE);
  return minuteCount > MAX_SHOWN_MINUTES
    ? t('errors.rate_limited_hours', { hourCount: Math.ceil(minuteCount / MINUTES_PER_HOUR) })
    : t('errors.rate_limited', { count: minuteCount });
}

/** Returns the text that users see for a failed request. */
export function getErrorMessage({ code, retryAfterSeconds }) {
  if (code === 'rate_limited') {
    return getRateLimitMessage(retryAfterSeconds);
  }
  return t([`errors.${code}`, 'errors.internal_error']);
}

export function describeIdentifier({ matchedText, identifierKind }) {
  return t('forms.identifiers.match', {
    matchedText,
    kind: t(`enums.IdentifierKind.${identifierKind}`),
  });
}
