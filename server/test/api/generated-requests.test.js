import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildInvalidObjectArbitrary, buildSchemaArbitrary } from '../support/arbitraries.js';
import { createHubItem } from '../support/hub.js';
import { fakeMailer } from '../support/mail.js';
import { listOperationCases, requestOperation } from '../support/operations.js';
import {
  createCategory,
  createQuery,
  createReply,
  createResolvedQuery,
} from '../support/queries.js';
import { reportTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import {
  createModerator,
  createUser,
  createVerifiedUser,
  TEST_PASSWORD,
} from '../support/users.js';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 15 };

// Creates the row to which {id} refers. The first pattern that matches the route applies.
const ROW_FACTORIES = [
  [/categories/, () => createCategory()],
  [/endorsement/, ({ reply }) => reply],
  [/ \/replies/, ({ caller, query }) => createReply({ query, author: caller })],
  [/databank/, async () => (await createResolvedQuery()).query],
  [/hub/, ({ caller }) => createHubItem({ author: caller })],
  [/applicants/, () => createUser()],
  [/reinstate/, () => createUser({ status: 'suspended' })],
  [/users/, () => createVerifiedUser()],
  [/./, ({ query }) => query],
];

setUpTestServer({ mailer: fakeMailer });

/** Returns, by parameter or field name, values with which the operation can succeed. */
async function createKnownValues({ route }, caller) {
  const query = await createQuery({ author: caller });
  const reply = await createReply({ query });
  const target = { targetType: 'hub', targetId: (await createHubItem()).id };
  await reportTarget(target);
  const [, createRow] = ROW_FACTORIES.find(([routePattern]) => routePattern.test(route));
  const row = await createRow({ caller, query, reply });
  return {
    ...target,
    id: row.id,
    userId: reply.authorId,
    replyId: reply.id,
    categoryId: (await createCategory()).id,
    conditionCodes: [],
    currentPassword: TEST_PASSWORD,
    cursor: undefined,
  };
}

function buildParameterSchema({ parameters }, location) {
  const locationParameters = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(locationParameters.map(({ name, schema }) => [name, schema])),
    required: locationParameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function getInputSchemas(operation) {
  return {
    pathParams: buildParameterSchema(operation, 'path'),
    params: buildParameterSchema(operation, 'query'),
    ...(operation.bodySchema && { body: operation.bodySchema }),
  };
}

function buildValidInput(schemas, knownValues) {
  const parts = Object.entries(schemas).map(([partName, schema]) => [
    partName,
    buildSchemaArbitrary(schema, knownValues),
  ]);
  return fc.record(Object.fromEntries(parts));
}

// One part is invalid at a time, because the validator stops at the first invalid part.
function buildInvalidInput(schemas, knownValues) {
  const invalidParts = Object.entries(schemas).map(([partName, schema]) =>
    fc.record({ [partName]: buildInvalidObjectArbitrary(schema, knownValues) }),
  );
  return fc
    .tuple(buildValidInput(schemas, knownValues), fc.oneof(...invalidParts))
    .map(([input, invalidPart]) => ({ ...input, ...invalidPart }));
}

describe.each(listOperationCases())('%s', (_route, operation) => {
  it.each([
    ['schema-valid', buildValidInput],
    ['invalid', buildInvalidInput],
  ])('never returns a 5xx for generated %s input', async (_description, buildInput) => {
    const caller = await createModerator();
    const knownValues = await createKnownValues(operation, caller);
    const input = buildInput(getInputSchemas(operation), knownValues);

    const property = fc.asyncProperty(input, async ({ pathParams, params, body }) => {
      const response = await requestOperation(requestAs(caller), operation, pathParams)
        .query(params)
        .send(body);

      expect(response.status).toBeLessThan(500);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
