import { beforeAll, describe, expect, it } from 'vitest';
import { createRoutes } from '../../src/routes.js';
import { expectError } from '../support/errors.js';
import { API_OPERATIONS, listOperationCases, requestOperation } from '../support/operations.js';
import { requestAnonymously, requestAs, setUpTestServer } from '../support/server.js';
import { createUser, createVerifiedUser } from '../support/users.js';

// These lists duplicate openapi.yaml, so that a wider x-access fails until it is also listed here.
const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
];
const SIGNED_IN_ROUTES = [
  'POST /auth/logout',
  'POST /auth/logout-others',
  'GET /me',
  'DELETE /me',
  'PUT /me/application',
  'POST /me/email-confirmation',
  'POST /me/email-confirmation/confirm',
  'GET /me/email-confirmation',
  'PUT /me/email',
  'PUT /me/password',
  'DELETE /me/pending-email',
  'GET /me/export',
  'GET /cpd-records/export',
  'POST /devices',
  'DELETE /devices',
];
const OTHER_MODERATOR_ROUTES = [
  'POST /categories',
  'PATCH /categories/{id}',
  'DELETE /categories/{id}',
  'PATCH /databank/{id}',
  'DELETE /notices/{id}',
];

setUpTestServer();

function getRoutes(isIncluded) {
  return new Set(API_OPERATIONS.filter(isIncluded).map(({ route }) => route));
}

function listCasesWithAccess(...accessLevels) {
  return listOperationCases(({ access }) => accessLevels.includes(access));
}

describe('openapi.yaml', () => {
  it.each([
    ['public', PUBLIC_ROUTES],
    ['signed_in', SIGNED_IN_ROUTES],
  ])('gives %s access to the listed routes only', (accessLevel, expectedRoutes) => {
    expect(getRoutes(({ access }) => access === accessLevel)).toEqual(new Set(expectedRoutes));
  });

  it('has one handler for each operation, and no other handler', () => {
    const operationIds = API_OPERATIONS.map(({ operationId }) => operationId);

    expect(Object.keys(createRoutes({})).toSorted()).toEqual(operationIds.toSorted());
  });

  it('restricts /moderation/* and the listed routes to moderators', () => {
    const moderationRoutes = getRoutes(({ path }) => path.startsWith('/moderation/'));

    expect(getRoutes(({ access }) => access === 'moderator')).toEqual(
      new Set([...moderationRoutes, ...OTHER_MODERATOR_ROUTES]),
    );
  });
});

describe.each([
  ['an anonymous caller', () => requestAnonymously()],
  ['a caller with an unknown token', () => requestAs({ token: 'unknown' })],
])('%s', (_description, createAgent) => {
  it.each(listCasesWithAccess('signed_in', 'verified', 'moderator'))(
    'gets invalid_token from %s',
    async (_route, operation) => {
      expectError(await requestOperation(createAgent(), operation), 401, 'invalid_token');
    },
  );
});

describe.each(['pending', 'rejected', 'suspended'])('a %s user', (status) => {
  let user;

  beforeAll(async () => {
    // With role moderator, only status can cause a 403.
    user = await createUser({ status, role: 'moderator' });
  });

  it.each(listCasesWithAccess('verified', 'moderator'))(
    'gets not_verified from %s',
    async (_route, operation) => {
      expectError(await requestOperation(requestAs(user), operation), 403, 'not_verified');
    },
  );
});

describe('a verified member', () => {
  it.each(listCasesWithAccess('moderator'))('gets forbidden from %s', async (_route, operation) => {
    const member = await createVerifiedUser();

    expectError(await requestOperation(requestAs(member), operation), 403, 'forbidden');
  });
});
