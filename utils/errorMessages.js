import { t } from '../i18n';

const SECONDS_PER_MINUTE = 60;

/** Returns the text that users see for a failed request. */
export function getErrorMessage({ code, retryAfterSeconds }) {
  if (code === 'rate_limited') {
    const minuteCount = Math.ceil((retryAfterSeconds ?? SECONDS_PER_MINUTE) / SECONDS_PER_MINUTE);
    return t('errors.rate_limited', { count: minuteCount });
  }
  return t([`errors.${code}`, 'errors.internal_error']);
}

export function describeIdentifier({ matchedText, identifierKind }) {
  return t('forms.identifiers.match', {
    matchedText,
    kind: t(`enums.IdentifierKind.${identifierKind}`),
  });
}
