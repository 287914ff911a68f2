import { beforeAll, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';
import { ALLOWED_TEXTS, BLOCKED_TEXTS, WARNED_TEXTS } from './identifier-cases.js';

setUpTestServer();

let author;
let query;

beforeAll(async () => {
  author = await createVerifiedUser();
  query = await createQuery({ author });
});

function listCases(textsByKind) {
  return Object.entries(textsByKind).flatMap(([kind, texts]) => texts.map((text) => [text, kind]));
}

function postReply(text, overrides) {
  return requestAs(author)
    .post(`/queries/${query.id}/replies`)
    .send({ body: `For context, ${text}`, ...overrides });
}

function expectQuotedMatch(response, { text, identifierKind }) {
  const { fields } = response.body;
  expect(fields).toMatchObject([
    { name: 'body', identifierKind, matchedText: expect.stringMatching(/\S/) },
  ]);
  expect(text).toContain(fields[0].matchedText);
}

describe('the patient identifier guard on POST /queries/:id/replies', () => {
  it.each(listCases(BLOCKED_TEXTS))(
    'blocks and quotes %j, even with identifiersReviewed',
    async (text, identifierKind) => {
      const response = await postReply(text, { identifiersReviewed: true });

      expectError(response, 422, 'patient_identifier');
      expect(response.body.message).toBe('Remove patient identifiers');
      expectQuotedMatch(response, { text, identifierKind });
    },
  );

  it.each(listCases(WARNED_TEXTS))('warns about and quotes %j', async (text, identifierKind) => {
    const response = await postReply(text);

    expectError(response, 422, 'possible_patient_identifier');
    expectQuotedMatch(response, { text, identifierKind });
  });

  it.each(listCases(WARNED_TEXTS))('accepts %j with identifiersReviewed', async (text) => {
    const response = await postReply(text, { identifiersReviewed: true });

    expect(response.status).toBe(201);
  });

  it.each(listCases(ALLOWED_TEXTS))('accepts %j', async (text) => {
    const response = await postReply(text);

    expect(response.status).toBe(201);
  });
});
