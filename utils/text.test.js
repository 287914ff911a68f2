import { countCharacters, getInitials, splitByRanges } from './text';

test('characters are counted as code points, after trimming', () => {
  expect(countCharacters(' 5µg 💊\n')).toBe(5);
});

test.each([
  ['Amara', 'A'],
  [' amara  ngozi okafor ', 'AO'],
  ['Jo (Lewis) *', 'JL'],
  ['Dr. Aoife Byrne', 'AB'],
  ['Drew Byrne', 'DB'],
  ['Éilis Ó', 'ÉÓ'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('splitting by ranges keeps all the text, in order, with no empty segment', () => {
  const ranges = [
    { start: 0, end: 4 },
    { start: 9, end: 12 },
  ];

  expect(splitByRanges('Warfarin INR', ranges)).toEqual([
    { text: 'Warf', range: ranges[0] },
    { text: 'arin ' },
    { text: 'INR', range: ranges[1] },
  ]);
});
