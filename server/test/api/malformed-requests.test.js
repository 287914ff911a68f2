import { beforeAll, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { API_OPERATIONS, listOperationCases, requestOperation } from '../support/operations.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createModerator } from '../support/users.js';

const NESTING_DEPTH = 10_000;
const NESTED_ARRAY_JSON = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const NESTED_OBJECT_JSON = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;

let agent;

setUpTestServer();

beforeAll(async () => {
  agent = requestAs(await createModerator());
});

function listParameterCases(location) {
  return API_OPERATIONS.flatMap((operation) =>
    operation.parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name }) => [name, operation.route, operation]),
  );
}

function expectValidationError(response, expectedCause) {
  expectError(response, 400, 'validation_failed');
  expect(response.body.message).toContain(expectedCause);
}

describe.each(listOperationCases(({ bodySchema }) => bodySchema))(
  'the body of %s',
  (_route, operation) => {
    function sendBody(bodyText, contentType = 'application/json') {
      return requestOperation(agent, operation).type(contentType).send(bodyText);
    }

    it.each([
      ['malformed JSON', '{"title": ', 'not a valid JSON object'],
      ['JSON null', 'null', 'not a valid JSON object'],
      ['an array', '["text"]', 'must be object'],
      ['a deeply nested array', NESTED_ARRAY_JSON, 'must be object'],
    ])('is rejected when it is %s', async (_description, bodyText, expectedCause) => {
      expectValidationError(await sendBody(bodyText), expectedCause);
    });

    it('is rejected with another content type', async () => {
      expectValidationError(await sendBody('{}', 'text/plain'), 'application/json');
    });

    it('is rejected over 64 KiB', async () => {
      const response = await sendBody(JSON.stringify({ body: 'x'.repeat(64 * 1024) }));

      expectError(response, 413, 'payload_too_large');
    });

    it.each([
      ['a wrong type', '1.5'],
      ['a NUL character', '"text\\u0000"'],
      ['deeply nested arrays', `[${NESTED_ARRAY_JSON},${NESTED_ARRAY_JSON}]`],
      ['deeply nested objects', NESTED_OBJECT_JSON],
    ])(
      'is rejected, naming the field, when any field holds %s',
      async (_description, valueJson) => {
        for (const name of Object.keys(operation.bodySchema.properties)) {
          const response = await sendBody(`{"${name}":${valueJson}}`);

          expect(response.body.fields).toContainEqual(
            expect.objectContaining({
              name: expect.stringContaining(name),
              rule: expect.not.stringMatching('required'),
            }),
          );
        }
      },
    );
  },
);

describe.each(listParameterCases('path'))(
  'the path parameter %s of %s',
  (name, _route, operation) => {
    it.each(['123', '\0'])('is rejected when it is %j', async (value) => {
      const body = operation.bodySchema && {};

      const response = await requestOperation(agent, operation, { [name]: value }).send(body);

      expectValidationError(response, `${name} must`);
    });
  },
);

describe.each(listParameterCases('query'))(
  'the URL parameter %s of %s',
  (name, _route, operation) => {
    it.each([
      ['holds a NUL character', `${name}=a%00`],
      ['is repeated', `${name}=a&${name}=%00`],
    ])('is rejected when it %s', async (_description, queryString) => {
      expectValidationError(await requestOperation(agent, operation).query(queryString), name);
    });
  },
);

describe.each(listParameterCases('query').filter(([name]) => name === 'cursor'))(
  'the %s of %s',
  (_name, _route, operation) => {
    it.each([
      'arbitrary text',
      '2027-02-30T00:00:00.000Z,00000000-0000-0000-0000-000000000000',
      '2027-01-01T00:00:00.000Z,123',
    ])('is rejected when it encodes "%s"', async (cursorText) => {
      const cursor = Buffer.from(cursorText).toString('base64url');

      expectValidationError(await requestOperation(agent, operation).query({ cursor }), 'cursor');
    });
  },
);

describe('a malformed request', () => {
  it('is rejected when its path has invalid percent-encoding', async () => {
    expectValidationError(await agent.get('/queries/%E0%A4%A'), 'invalid encoding');
  });

  it('is rejected when its body does not match its Content-Encoding', async () => {
    const response = await agent.post('/queries').set('Content-Encoding', 'gzip').send({});

    expectValidationError(response, 'invalid encoding');
  });

  it.each([
    ['get', '/unknown'],
    ['put', '/queries'],
    ['get', '/QUERIES/123'],
    ['post', '/Auth/register'],
  ])('gets not_found for the unknown route %s %s', async (method, path) => {
    expectError(await agent[method](path), 404, 'not_found');
  });

  it('is still validated when its path has a trailing slash', async () => {
    expectValidationError(await agent.get('/queries/123/'), 'id must match');
  });
});
