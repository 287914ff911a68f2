import { t } from '../i18n';
import { getIdentifierMessage, getRetypeMessage } from './guardMessages';

/** Returns one `{ name, message }` for each field, from all the server's errors for that field. */
function mergeByFieldName(fields, getMessage) {
  const fieldNames = [...new Set(fields.map(({ name }) => name))];
  return fieldNames.map((name) => ({
    name,
    message: getMessage(fields.filter((field) => field.name === name)),
  }));
}

function getValidationMessage(fields) {
  const { rule, matchedText } = fields.at(-1);
  return matchedText
    ? getRetypeMessage(fields)
    : t([`forms.serverRules.${rule}`, 'forms.serverRules.other']);
}

/** Returns the `{ name, message }` of each form field that a RequestError names. */
export function getFieldErrors({ code, fields }) {
  switch (code) {
    case 'patient_identifier':
      return mergeByFieldName(fields, getIdentifierMessage);
    case 'validation_failed':
      return mergeByFieldName(fields, getValidationMessage);
    case 'duplicate_email':
      return [{ name: 'email', message: t('errors.duplicate_email') }];
    case 'duplicate_category_name':
      return [{ name: 'name', message: t('errors.duplicate_category_name') }];
    case 'invalid_one_time_code':
      return [
        {
          name: 'oneTimeCode',
          message: t('errors.invalid_one_time_code', { context: fields[0]?.rule }),
        },
      ];
    case 'invalid_credentials':
      return [{ name: 'currentPassword', message: t('forms.wrongPassword') }];
    default:
      return [];
  }
}
