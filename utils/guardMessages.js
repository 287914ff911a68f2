import { t } from '../i18n';
import { describeIdentifier } from './errorMessages';

function joinDistinctLines(lines) {
  return [...new Set(lines)].join('\n');
}

/** Returns the error for one form field, given its `fields` of a patient_identifier response. */
export function getIdentifierMessage(fields) {
  return joinDistinctLines([
    t('errors.patient_identifier'),
    ...fields.map(describeIdentifier),
    ...fields.filter(({ hint }) => hint).map(({ hint }) => t(`guard.hints.${hint}`)),
  ]);
}

/** Returns the error for one form field, given its `fields` with rule lostSymbol or reversedDigits. */
export function getRetypeMessage(fields) {
  return joinDistinctLines([
    t(`guard.${fields[0].rule}.summary`),
    ...fields.map(({ rule, matchedText }) => t(`guard.${rule}.location`, { matchedText })),
    ...fields.map(({ rule }) => t(`guard.${rule}.explanation`)),
  ]);
}
