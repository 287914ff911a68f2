import { t } from '../i18n';
import { describeIdentifier } from './errorMessages';

function getIdentifierErrors(fields) {
  const fieldNames = [...new Set(fields.map(({ name }) => name))];
  return fieldNames.map((name) => {
    const descriptions = fields.filter((field) => field.name === name).map(describeIdentifier);
    return { name, message: [t('errors.patient_identifier'), ...descriptions].join('\n') };
  });
}

/** Returns the `{ name, message }` of each form field that a refused request concerns. */
export function getFieldErrors({ code, fields }) {
  switch (code) {
    case 'patient_identifier':
      return getIdentifierErrors(fields);
    case 'validation_failed':
      return fields.map(({ name, rule }) => ({
        name,
        message: t([`forms.serverRules.${rule}`, 'forms.serverRules.other']),
      }));
    case 'duplicate_email':
      return [{ name: 'email', message: t('errors.duplicate_email') }];
    case 'duplicate_category_name':
      return [{ name: 'name', message: t('errors.duplicate_category_name') }];
    case 'invalid_one_time_code':
      return [{ name: 'oneTimeCode', message: t('errors.invalid_one_time_code') }];
    case 'invalid_credentials':
      return [{ name: 'currentPassword', message: t('forms.wrongPassword') }];
    default:
      return [];
  }
}
