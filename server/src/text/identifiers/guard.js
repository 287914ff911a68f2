import { ApiError } from '../../common/errors.js';
import { findIdentifiers } from './matcher.js';

function createIdentifierError(code, message, matches) {
  const fields = matches.map(({ name, kind, matchedText }) => ({
    name,
    message,
    matchedText,
    identifierKind: kind,
  }));
  return new ApiError(code, message, { fields });
}

/**
 * Checks texts that another member can read.
 *
 * @param {Record<string, string | null | undefined>} textsByFieldName
 * @param {{ identifiersReviewed?: boolean }} options True skips the warning rules.
 */
export function assertNoPatientIdentifiers(textsByFieldName, { identifiersReviewed }) {
  const matches = Object.entries(textsByFieldName).flatMap(([name, text]) =>
    findIdentifiers(text ?? '').map((match) => ({ ...match, name })),
  );

  const blockedMatches = matches.filter(({ level }) => level === 'blocked');
  if (blockedMatches.length > 0) {
    throw createIdentifierError('patient_identifier', 'Remove patient identifiers', blockedMatches);
  }
  if (matches.length > 0 && !identifiersReviewed) {
    throw createIdentifierError(
      'possible_patient_identifier',
      'text may identify a patient; edit it or set identifiersReviewed to true',
      matches,
    );
  }
}
