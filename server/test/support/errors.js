import { expect } from 'vitest';

export function expectError(response, status, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}

export function expectFieldError(response, name) {
  expectError(response, 400, 'validation_failed');
  expect(response.body.fields).toMatchObject([{ name }]);
}
