import { ApiError } from '../../common/errors.js';
import { findDisplayFaults } from './display-faults.js';
import { findIdentifiers } from './matcher.js';

const MESSAGES_BY_HINT = {
  separate_with_commas: 'If matchedText is a series of values, separate them with commas',
};
const MESSAGES_BY_FAULT_RULE = {
  lostSymbol: 'has an unreadable symbol; retype it where matchedText has □',
  reversedDigits: 'has digits that a directional control character reverses; retype matchedText',
};

function findInFields(textsByFieldName, findMatches) {
  return Object.entries(textsByFieldName).flatMap(([name, text]) =>
    findMatches(text ?? '').map((match) => ({ ...match, name })),
  );
}

function createIdentifierError(code, message, matches) {
  const fields = matches.map(({ name, kind, matchedText, hint }) => ({
    name,
    message: hint ? `${message}. ${MESSAGES_BY_HINT[hint]}` : message,
    matchedText,
    identifierKind: kind,
    hint,
  }));
  return new ApiError(code, message, { fields });
}

function assertNoDisplayFaults(textsByFieldName) {
  const fields = findInFields(textsByFieldName, findDisplayFaults).map(
    ({ name, rule, excerpt }) => ({
      name,
      rule,
      message: MESSAGES_BY_FAULT_RULE[rule],
      matchedText: excerpt,
    }),
  );
  if (fields.length > 0) {
    throw new ApiError('validation_failed', `${fields[0].name} ${fields[0].message}`, { fields });
  }
}

/**
 * Checks texts that another member can read for patient identifiers, and for characters that would
 * display a wrong value. The warning comes last, so that a reviewed text needs no further edit.
 *
 * @param {Record<string, string | null | undefined>} textsByFieldName
 * @param {{ identifiersReviewed?: boolean }} options True skips the warning rules.
 */
export function assertNoPatientIdentifiers(textsByFieldName, { identifiersReviewed }) {
  const matches = findInFields(textsByFieldName, findIdentifiers);

  const blockedMatches = matches.filter(({ level }) => level === 'blocked');
  if (blockedMatches.length > 0) {
    throw createIdentifierError('patient_identifier', 'Remove patient identifiers', blockedMatches);
  }
  assertNoDisplayFaults(textsByFieldName);
  if (matches.length > 0 && !identifiersReviewed) {
    throw createIdentifierError(
      'possible_patient_identifier',
      'text may identify a patient; edit it or set identifiersReviewed to true',
      matches,
    );
  }
}
