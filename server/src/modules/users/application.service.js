import { createFieldError } from '../../common/errors.js';
import { assertNoPatientIdentifiers } from '../../text/identifiers/guard.js';

const INVISIBLE_TEXT_PATTERN = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}]+$/u;

export function assertValidProfileText({ name, specialty, regulatorName }) {
  const textsByFieldName = { name, specialty, regulatorName };
  for (const [fieldName, text] of Object.entries(textsByFieldName)) {
    if (text && INVISIBLE_TEXT_PATTERN.test(text)) {
      throw createFieldError({
        name: fieldName,
        rule: 'minLength',
        message: 'must have a visible character',
      });
    }
  }
  // A user's own name is not a possible patient identifier, so only the blocking rules apply.
  assertNoPatientIdentifiers(textsByFieldName, { identifiersReviewed: true });
}

/** Checks the rules that openapi.yaml cannot express, and returns the application to store. */
export function validateApplication(application) {
  const { regulator, regulatorName } = application;
  assertValidProfileText(application);

  if (regulator !== 'other') {
    return { ...application, regulatorName: null };
  }
  if (!regulatorName) {
    throw createFieldError({
      name: 'regulatorName',
      rule: 'required',
      message: 'is required when regulator is other',
    });
  }
  return application;
}
