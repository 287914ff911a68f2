import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildInvalidObjectArbitrary, buildSchemaArbitrary } from '../support/arbitraries.js';
import { createHubItem } from '../support/hub.js';
import { fakeMailer } from '../support/mail.js';
import { createNotice } from '../support/notices.js';
import { listOperationCases, requestOperation } from '../support/operations.js';
import {
  createAnsweredQuery,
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

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 15, ignoreEqualValues: true };

const CONSTANT_VALUES = {
  targetType: 'hub',
  activityDate: '2020-01-01',
  conditionCodes: [],
  currentPassword: TEST_PASSWORD,
  cursor: undefined,
};

// Creates the row to which {id} refers. The first pattern that matches the route applies.
const ROW_FACTORIES = [
  [/categories/, () => createCategory()],
  [/endorsement/, async ({ caller }) => (await createAnsweredQuery(caller)).reply],
  [/ \/replies/, async ({ caller }) => createReply({ query: await createQuery(), author: caller })],
  [/databank/, async () => (await createResolvedQuery()).query],
  [/hub/, ({ caller }) => createHubItem({ author: caller })],
  [/applicants/, () => createUser()],
  [/reinstate/, () => createUser({ status: 'suspended' })],
  [/ \/notices/, async () => createNotice({ entryId: (await createResolvedQuery()).query.id })],
  [/users/, () => createVerifiedUser()],
  [/./, ({ caller }) => createQuery({ author: caller })],
];

setUpTestServer({ mailer: fakeMailer });

async function createReportedHubItem() {
  const hubItem = await createHubItem();
  await reportTarget({ targetType: 'hub', targetId: hubItem.id });
  return hubItem;
}

/** Returns, by parameter or field name, values with which the operation can succeed. */
async function createKnownValues({ route, schemas, caller }) {
  const knownValues = { ...CONSTANT_VALUES };
  const [, createPathRow] = ROW_FACTORIES.find(([routePattern]) => routePattern.test(route));
  const rowFactoriesByName = {
    id: () => createPathRow({ caller }),
    userId: createVerifiedUser,
    replyId: () => createReply({ query: { id: knownValues.id } }),
    categoryId: createCategory,
    targetId: createReportedHubItem,
  };
  const inputNames = Object.values(schemas).flatMap(({ properties }) => Object.keys(properties));
  for (const [name, createRow] of Object.entries(rowFactoriesByName)) {
    if (inputNames.includes(name)) {
      knownValues[name] = (await createRow()).id;
    }
  }
  return knownValues;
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

describe.each(listOperationCases())('%s', (route, operation) => {
  it.each([
    ['schema-valid', buildValidInput],
    ['invalid', buildInvalidInput],
  ])('never returns a 5xx for generated %s input', async (_description, buildInput) => {
    const caller = await createModerator();
    const schemas = getInputSchemas(operation);
    const input = buildInput(schemas, await createKnownValues({ route, schemas, caller }));

    const property = fc.asyncProperty(input, async ({ pathParams, params, body }) => {
      const response = await requestOperation(requestAs(caller), operation, pathParams)
        .query(params)
        .send(body);

      expect(response.status).toBeLessThan(500);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
