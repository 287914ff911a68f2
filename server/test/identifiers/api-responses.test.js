import { beforeAll, describe, expect, it } from 'vitest';
import { expectError } from '../support/errors.js';
import { createQuery } from '../support/queries.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let author;
let query;

beforeAll(async () => {
  author = await createVerifiedUser();
  query = await createQuery({ author });
});

function postReply(body, overrides) {
  return requestAs(author)
    .post(`/queries/${query.id}/replies`)
    .send({ body, ...overrides });
}

describe('the patient identifier guard on POST /queries/:id/replies', () => {
  it('blocks and quotes an identifier, even with identifiersReviewed', async () => {
    const response = await postReply('DOB of patient: 03/04/1961', { identifiersReviewed: true });

    expectError(response, 422, 'patient_identifier');
    expect(response.body).toMatchObject({
      message: 'Remove patient identifiers',
      fields: [
        {
          name: 'body',
          identifierKind: 'date_of_birth',
          matchedText: 'DOB of patient: 03/04/1961',
        },
      ],
    });
  });

  it('returns a hint for a series of values in the shape of an NHS number', async () => {
    const response = await postReply('serial hCG 120 450 1200');

    expectError(response, 422, 'patient_identifier');
    expect(response.body.fields).toMatchObject([
      { matchedText: '120 450 1200', hint: 'separate_with_commas' },
    ]);
  });

  it('lists every possible identifier', async () => {
    const response = await postReply('Discussed with Mr Patel. Mrs Hargreaves is on warfarin');

    expectError(response, 422, 'possible_patient_identifier');
    expect(response.body.fields).toMatchObject([
      { name: 'body', identifierKind: 'person_name', matchedText: 'Mr Patel' },
      { name: 'body', identifierKind: 'person_name', matchedText: 'Mrs Hargreaves' },
    ]);
  });

  it.each([
    ['Give 25 \uF06Dg daily', 'lostSymbol', 'Give 25 □g daily'],
    ['Give \u202E52\u202C mg daily', 'reversedDigits', 'Give 52 mg daily'],
  ])('rejects %j with rule %s, even with identifiersReviewed', async (body, rule, matchedText) => {
    const response = await postReply(body, { identifiersReviewed: true });

    expectError(response, 400, 'validation_failed');
    expect(response.body.fields).toMatchObject([{ name: 'body', rule, matchedText }]);
  });

  it('stores clinical shorthand as typed', async () => {
    const body = 'Na 128 (trust ref 133-146). BM 12 14 16 c/o thirst. 25 µg if K ≥ 6.0';

    const response = await postReply(body);

    expect(response.body.body).toBe(body);
  });
});
