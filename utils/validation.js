import { t } from '../i18n';

/** The server's normalization of registration numbers and one-time codes. */
export function normalizeCode(text) {
  return text.replace(/[\s\p{Dash}\p{Cf}]/gu, '').toUpperCase();
}

/**
 * Returns the message for the first rule that `inputText` breaks, or undefined.
 *
 * @param {object} rules
 * @param {object} rules.limits One of the generated LIMITS.
 * @param {boolean} [rules.isOptional]
 * @param {string} [rules.patternMessage] Required when `limits` has a pattern or a numeric range.
 * @param {(text: string) => string} [rules.normalizeText] As the server does before it validates.
 */
export function validateText(
  inputText,
  { limits, isOptional, patternMessage, normalizeText = (text) => text.trim() },
) {
  const text = normalizeText(inputText);
  const characterCount = [...text].length;

  if (characterCount === 0) {
    return isOptional ? undefined : t('forms.required');
  }
  if (characterCount < limits.minLength) {
    return t('forms.tooShort', { count: limits.minLength });
  }
  if (characterCount > limits.maxLength) {
    return t('forms.tooLong', { count: limits.maxLength });
  }
  const isOutOfRange = Number(text) < limits.minimum || Number(text) > limits.maximum;
  if (isOutOfRange || (limits.pattern && !new RegExp(limits.pattern).test(text))) {
    return patternMessage;
  }
  return undefined;
}
