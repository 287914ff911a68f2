import { BLOCKED_RULES } from './blocked-rules.js';
import { WARNED_RULES } from './warned-rules.js';

/**
 * A rule matches wherever one of its patterns does; of two matches that overlap, the earlier
 * pattern's is kept. The patterns run on the output of normalizeText: ASCII digits and punctuation,
 * no accents and no consecutive whitespace. Every quantifier has an upper bound, so matching takes
 * time linear in the text's length.
 */
export const IDENTIFIER_RULES = [...BLOCKED_RULES, ...WARNED_RULES];
