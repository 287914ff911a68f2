import { getFieldErrors } from './fieldErrors';

test('each field with patient identifiers gets one error that quotes all its matches', () => {
  const fields = ['4857773456', '485 777 3457'].map((matchedText) => ({
    name: 'body',
    identifierKind: 'nhs_number',
    matchedText,
  }));

  const [error, ...otherErrors] = getFieldErrors({ code: 'patient_identifier', fields });

  expect(otherErrors).toEqual([]);
  expect(error.message.split('\n')).toEqual([
    'Remove patient identifiers',
    '“4857773456” looks like an NHS number.',
    '“485 777 3457” looks like an NHS number.',
  ]);
});

test('the server’s technical message for a field is never shown', () => {
  const fields = [{ name: 'title', rule: 'unknownRule', message: 'must match pattern' }];

  expect(getFieldErrors({ code: 'validation_failed', fields })).toEqual([
    { name: 'title', message: 'Check this and try again' },
  ]);
});

test('a network failure concerns no field', () => {
  expect(getFieldErrors({ code: 'network_error', fields: [] })).toEqual([]);
});
