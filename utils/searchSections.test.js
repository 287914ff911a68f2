import { buildSearchSections } from './searchSections';

const WITHDRAWAL = { notices: [{ kind: 'withdrawn' }] };

function buildEntries(ids, fields) {
  return ids.map((id) => ({ id, ...fields }));
}

function listSectionIds(matches, relatedEntries) {
  const sections = buildSearchSections(matches, relatedEntries);
  return Object.values(sections).map((entries) => entries.map(({ id }) => id));
}

test('related advice follows at most five matches', () => {
  const matches = buildEntries([1, 2, 3, 4, 5, 6]);

  expect(listSectionIds(matches, buildEntries([7]))).toEqual([[1, 2, 3, 4, 5], [7], [6]]);
});

test('a whole match is not repeated as related advice', () => {
  expect(listSectionIds(buildEntries([1]), buildEntries([1, 2]))).toEqual([[1], [2], []]);
});

test('a prefix-only match follows related advice, unless it is also related', () => {
  const matches = buildEntries([1, 2], { isPrefixOnly: true });

  expect(listSectionIds(matches, buildEntries([2]))).toEqual([[], [2], [1]]);
});

test('a withdrawn match follows related advice', () => {
  expect(listSectionIds(buildEntries([1], WITHDRAWAL), buildEntries([2]))).toEqual([[], [2], [1]]);
});

test('withdrawn related advice follows the other matches', () => {
  const matches = buildEntries([1], { isPrefixOnly: true });

  expect(listSectionIds(matches, buildEntries([2], WITHDRAWAL))).toEqual([[], [], [1, 2]]);
});
