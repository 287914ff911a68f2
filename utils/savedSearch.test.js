import { buildSavedResult, matchesSearchText, searchSavedEntries } from './savedSearch';

function buildEntry(title, fields) {
  return { id: title, title, queryBody: '', adviceBody: '', keywords: [], ...fields };
}

describe('matchesSearchText', () => {
  const entry = buildEntry('Co-amoxiclav with Sjögren syndrome', {
    keywords: ['coamoxiclav', 'renal'],
    adviceBody: 'Give 2.5mg of theophylline.',
  });

  test.each([
    'AMOX',
    'co-amoxiclav',
    'coamoxiclav',
    'sjogren’s',
    'amoxiclav for renal',
    '2.5 mg',
    'the',
  ])('matches "%s"', (searchText) => {
    expect(matchesSearchText(entry, searchText)).toBe(true);
  });

  test.each(['moxiclav', 'amoxiclav insulin', '5mg', '25 mg', '%', '.*'])(
    'does not match "%s"',
    (searchText) => {
      expect(matchesSearchText(entry, searchText)).toBe(false);
    },
  );

  test.each(['body', 'summary'])('reads the %s of another kind of post', (fieldName) => {
    expect(matchesSearchText({ title: 'Dosing', [fieldName]: 'Lithium' }, 'lith')).toBe(true);
  });
});

describe('searchSavedEntries', () => {
  test('ranks by title, keywords, advice and prefix, with withdrawn advice last', () => {
    const expectedEntries = [
      buildEntry('Rate control in AF'),
      buildEntry('Bisoprolol', { keywords: ['af'] }),
      buildEntry('Digoxin', { adviceBody: 'It suits permanent AF.' }),
      buildEntry('Driving after a seizure'),
      buildEntry('Aspirin in AF', { notices: [{ kind: 'withdrawn', body: 'Unsafe.' }] }),
    ];

    expect(searchSavedEntries([...expectedEntries].reverse(), 'af')).toEqual(expectedEntries);
  });

  test('keeps an entry that the server found by another name', () => {
    const entry = buildEntry('Apixaban');

    expect(searchSavedEntries([entry], 'eliquis', [entry.id])).toEqual([entry]);
  });
});

describe('buildSavedResult', () => {
  const padding = 'Review it weekly. '.repeat(20);

  test.each(['adviceBody', 'queryBody'])('highlights a match late in %s', (fieldName) => {
    const entry = buildEntry('Pain relief', {
      [fieldName]: `${padding}Morphine helps. ${padding}`,
    });

    const { excerpt, highlightRanges } = buildSavedResult(entry, 'morph');

    const [{ start, end }] = highlightRanges.excerpt;
    expect(excerpt.slice(start, end)).toBe('Morphine');
    expect(excerpt).toMatch(/^….{120,130}…$/);
  });
});
