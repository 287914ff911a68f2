import { createFieldError } from '../../errors.js';
import { assertNoPatientIdentifiers } from '../identifiers/identifiers.service.js';

export function assertValidProfileText({ name, specialty }) {
  // A user's own name is not a possible patient identifier, so only the blocking rules apply.
  assertNoPatientIdentifiers({ name, specialty }, { identifiersReviewed: true });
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
