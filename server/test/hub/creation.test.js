import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectError, expectFieldError } from '../support/errors.js';
import { buildHubItemPayload, createHubItem } from '../support/hub.js';
import { getResource } from '../support/lists.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser } from '../support/users.js';

setUpTestServer();

let author;

beforeEach(async () => {
  author = await createVerifiedUser();
});

function postHubItem(overrides) {
  return requestAs(author).post('/hub').send(buildHubItemPayload(overrides));
}

describe('POST /hub', () => {
  it('creates an item without a link', async () => {
    const { body: hubItem } = await postHubItem().expect(201);

    expect(await getResource(author, `/hub/${hubItem.id}`)).toMatchObject({
      ...buildHubItemPayload(),
      author: { id: author.id },
      url: null,
    });
  });

  it.each([
    ['title', 5],
    ['title', 150],
    ['summary', 2000],
  ])('accepts a %s of %i code points', async (name, length) => {
    const response = await postHubItem({ [name]: '💊'.repeat(length) });

    expect(response.status).toBe(201);
  });

  it.each([
    ['title', 4],
    ['title', 151],
    ['summary', 2001],
  ])('returns 400 for a %s of %i code points', async (name, length) => {
    expectFieldError(await postHubItem({ [name]: '💊'.repeat(length) }), name);
  });

  it.each(['type', 'therapeuticArea'])('returns 400 for an unknown %s', async (name) => {
    expectFieldError(await postHubItem({ [name]: 'unknown' }), name);
  });
});

describe("an item's link must be a valid https URL", () => {
  it.each([
    ['https://example.org', 'https://example.org'],
    [' Https://example.org/Guide?page=2#top ', 'https://example.org/Guide?page=2#top'],
  ])('stores %j as %j', async (url, expectedUrl) => {
    const response = await postHubItem({ url });

    expect(response.body.url).toBe(expectedUrl);
  });

  it.each([
    'http://example.org',
    'javascript:alert(1)',
    'example.org',
    'https://',
    'https://example.org/two words',
    'https://example.com@example.org',
    'https://example.org:port',
    'https://[example.org',
  ])('returns 400 for %j', async (url) => {
    expectFieldError(await postHubItem({ url }), 'url');
  });
});

describe('POST /hub with an id that exists', () => {
  it('returns the existing item for the same author and content', async () => {
    const fields = { id: randomUUID(), url: 'Https://example.org' };
    const firstResponse = await postHubItem(fields);

    const response = await postHubItem(fields).expect(200);

    expect(response.body).toEqual(firstResponse.body);
  });

  it('returns id_conflict for other content', async () => {
    const { id } = await createHubItem({ author });

    expectError(await postHubItem({ id, type: 'research' }), 409, 'id_conflict');
  });

  it('returns id_conflict for another author', async () => {
    const { id } = await createHubItem();

    expectError(await postHubItem({ id }), 409, 'id_conflict');
  });
});
