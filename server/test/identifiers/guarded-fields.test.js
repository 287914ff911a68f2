import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { buildHubItemPayload } from '../support/hub.js';
import { buildQueryPayload, createQuery } from '../support/queries.js';
import { createReportTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';
import { createModerator, createVerifiedUser } from '../support/users.js';

setUpTestServer();

const NHS_NUMBER = '485 777 3456';
const BLOCKED_TEXT = `The result for ${NHS_NUMBER} came back today.`;
const WARNED_TEXT = 'Mrs Hargreaves attended with her daughter.';

async function prepareCreate(path, payload) {
  const user = await createVerifiedUser();
  return (fields) =>
    requestAs(user)
      .post(path)
      .send({ ...payload, ...fields });
}

async function prepareEdit(targetType) {
  const { author, path } = await createReportTarget(targetType);
  return (fields) => requestAs(author).patch(path).send(fields);
}

async function prepareReport() {
  const { id } = await createQuery();
  return prepareCreate('/reports', { targetType: 'query', targetId: id, reason: 'other' });
}

describe.each([
  [
    'a new query',
    ['title', 'body'],
    async () => prepareCreate('/queries', await buildQueryPayload()),
  ],
  [
    'a new reply',
    ['body'],
    async () => prepareCreate(`/queries/${(await createQuery()).id}/replies`),
  ],
  ['a new hub item', ['title', 'summary'], () => prepareCreate('/hub', buildHubItemPayload())],
  ['a new report', ['note'], prepareReport],
  ['an edited query', ['title', 'body'], () => prepareEdit('query')],
  ['an edited reply', ['body'], () => prepareEdit('reply')],
  ['an edited hub item', ['title', 'summary'], () => prepareEdit('hub')],
])('the patient identifier guard on %s', (_description, fieldNames, prepareRequest) => {
  let sendRequest;

  beforeEach(async () => {
    sendRequest = await prepareRequest();
  });

  it.each(fieldNames)('blocks an NHS number in %s and stores it nowhere', async (name) => {
    const response = await sendRequest({ [name]: BLOCKED_TEXT });

    expectError(response, 422, 'patient_identifier');
    expect(response.body.fields).toMatchObject([{ name, matchedText: NHS_NUMBER }]);
    expect(await listTablesContaining(NHS_NUMBER)).toEqual([]);
  });

  it.each(fieldNames)('warns about a possible identifier in %s', async (name) => {
    expectError(await sendRequest({ [name]: WARNED_TEXT }), 422, 'possible_patient_identifier');
  });

  it.each(fieldNames)('accepts a possible identifier in %s after review', async (name) => {
    const response = await sendRequest({ [name]: WARNED_TEXT, identifiersReviewed: true });

    expect(response.body[name]).toBe(WARNED_TEXT);
  });
});

describe.each([
  ['a new hub item', () => prepareCreate('/hub', buildHubItemPayload())],
  ['an edited hub item', () => prepareEdit('hub')],
])('the patient identifier guard on the url of %s', (_description, prepareRequest) => {
  it.each([
    ['https://records.example.org/patient/4857773456', 'patient_identifier'],
    ['https://example.com/?data=05%7Cjo.bloggs%40example.org%7C', 'possible_patient_identifier'],
  ])('rejects %s with %s', async (url, expectedCode) => {
    const sendRequest = await prepareRequest();

    const response = await sendRequest({ url });

    expectError(response, 422, expectedCode);
    expect(response.body.fields).toMatchObject([{ name: 'url' }]);
  });
});

describe("the patient identifier guard on a category's name", () => {
  it.each([
    ['post', '/categories'],
    ['patch', `/categories/${randomUUID()}`],
  ])('blocks an NHS number on %s', async (method, path) => {
    const agent = requestAs(await createModerator());

    expectError(await agent[method](path).send({ name: NHS_NUMBER }), 422, 'patient_identifier');
  });
});
