import { describe, expect, it } from 'vitest';
import { requestBookmark } from '../support/bookmarks.js';
import { createHubItem } from '../support/hub.js';
import { API_OPERATIONS, requestOperation } from '../support/operations.js';
import { createQuery, createReply, requestAcceptance } from '../support/queries.js';
import { hideTarget, removeTarget } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { createVerifiedUser, deleteAccount } from '../support/users.js';

const SEARCH_TEXT = 'clinic';
// The text of a PDF is not searchable in its bytes. test/cpd/export.test.js extracts it.
const PDF_ROUTE = 'GET /cpd-records/export';
const MEMBER_READS = API_OPERATIONS.filter(
  ({ method, access, route }) => method === 'get' && access !== 'moderator' && route !== PDF_ROUTE,
);

setUpTestServer();

/** Creates a resolved query and a hub item that hold `word`, and a reader who is linked to both. */
async function createContent(word, authorFields) {
  const text = `${word} was discussed at the ${SEARCH_TEXT} today.`;
  const author = await createVerifiedUser(authorFields);
  const reader = await createVerifiedUser();
  const query = await createQuery({ author, title: text, body: text });
  const reply = await createReply({ query, author: reader });
  await createReply({ query, author, body: text });
  await requestAcceptance({ author, reply }).expect(200);
  const hubItem = await createHubItem({ author, title: text, summary: text });

  const targets = [
    { targetType: 'query', targetId: query.id },
    { targetType: 'hub', targetId: hubItem.id },
  ];
  for (const target of [...targets, { targetType: 'databank', targetId: query.id }]) {
    await requestBookmark(reader, target).expect(201);
  }
  return { author, reader, targets };
}

/** Requests each of MEMBER_READS with the author's id and with each target's id. */
async function listRoutesContaining(text, { author, reader, targets }) {
  const ids = [author.id, ...targets.map(({ targetId }) => targetId)];
  const routes = new Set();
  for (const operation of MEMBER_READS) {
    const params = operation.parameters.some(({ name }) => name === 'q') ? { q: SEARCH_TEXT } : {};
    for (const id of ids) {
      const response = await requestOperation(requestAs(reader), operation, { id }).query(params);
      if (response.text.includes(text)) {
        routes.add(operation.route);
      }
    }
  }
  return [...routes];
}

describe("a member's reads", () => {
  it('may not be stored by a proxy or an HTTP cache', async () => {
    const response = await requestAs(await createVerifiedUser()).get('/queries');

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it.each([
    ['removed', 'Zebrinopathy', removeTarget],
    ['hidden by reports', 'Quaggamycin', hideTarget],
  ])('hold no text of content that is %s', async (_state, word, makeUnavailable) => {
    const content = await createContent(word);
    expect(await listRoutesContaining(word, content)).toEqual(
      expect.arrayContaining(['GET /bookmarks', 'GET /databank', 'GET /notifications']),
    );

    await Promise.all(content.targets.map((target) => makeUnavailable(target)));

    expect(await listRoutesContaining(word, content)).toEqual([]);
  });

  it.each([
    ['email', 'private.address@example.org'],
    ['registrationNumber', '98Z7654X'],
  ])("hold no other member's %s", async (name, value) => {
    const content = await createContent('Anaemia', { [name]: value });

    expect(await listRoutesContaining(value, content)).toEqual([]);
  });

  it.each([
    ['deletes their account', 'Marit Oyelaran', deleteAccount],
    ['changes it', 'Tamsin Okoro', (user) => requestAs(user).patch('/me').send({ name: 'T. W.' })],
  ])('hold no name of a member who %s', async (_description, name, removeName) => {
    const content = await createContent('Anaemia', { name });
    expect(await listRoutesContaining(name, content)).toEqual(
      expect.arrayContaining(['GET /notifications', 'GET /users/{id}']),
    );

    await removeName(content.author);

    expect(await listRoutesContaining(name, content)).toEqual([]);
  });
});
