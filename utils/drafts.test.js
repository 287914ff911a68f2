import { isDraftPosted, upgradeDraft } from './drafts';

const POST = { id: 'a', version: 2, body: '2.5 mg', url: null, conditionTags: [{ code: 'J44' }] };

test.each([
  ['equal trimmed values', 'query:new', { body: ' 2.5 mg\n', url: '' }, true],
  ['other text', 'query:new', { body: '25 mg' }, false],
  ['other conditions', 'query:new', { conditionTags: [{ code: 'J45' }] }, false],
  ['an edit of an earlier version', 'query:a', { body: '2.5 mg', expectedVersion: 1 }, true],
  ['an edit of the current version', 'query:a', { body: '2.5 mg', expectedVersion: 2 }, false],
  ['an edit of an unknown version', 'query:a', { body: '2.5 mg', expectedVersion: null }, false],
])('isDraftPosted with %s', (_description, draftKey, values, expected) => {
  expect(isDraftPosted(draftKey, { id: 'a', ...values }, POST)).toBe(expected);
});

test.each([
  ['query:new', {}],
  ['hubItem:a', { expectedVersion: null }],
  ['newReply:b', { queryVersion: null }],
])('upgradeDraft gives %s the values %j', (draftKey, expectedValues) => {
  expect(upgradeDraft(draftKey, { id: 'a' })).toEqual({ id: 'a', ...expectedValues });
});
