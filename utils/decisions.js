import { t } from '../i18n';

/** Returns the `successMessage` of a moderator's decision, which can resolve to a conflict. */
export function createOutcomeFormatter(appliedMessage) {
  return (outcome) =>
    outcome === 'applied' ? appliedMessage : t(`moderation.conflicts.${outcome}`);
}
