import { t } from '../i18n';

/**
 * Returns the `successMessage` of a moderator's decision, which can resolve to a conflict.
 * `context` is 'reason' for a decision with a typed reason, which a conflict discards.
 */
export function createOutcomeFormatter(appliedMessage, context) {
  return (outcome) =>
    outcome === 'applied' ? appliedMessage : t(`moderation.conflicts.${outcome}`, { context });
}
