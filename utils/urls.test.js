import { findHttpsLinks, getHostName, isHttpsUrl, isPdfUrl } from './urls';

test.each(['http://example.org', 'example.org', 'javascript:void(0)', 'https://', ''])(
  '"%s" is not an https URL',
  (url) => {
    expect(isHttpsUrl(url)).toBe(false);
  },
);

test('an https scheme is recognized in any case', () => {
  expect(isHttpsUrl('HTTPS://example.org')).toBe(true);
});

test.each([
  ['/guide.PDF?version=2#page=3', true],
  ['/guidance/ng136/resources/visual-summary-pdf-11067088285', true],
  ['/articles/10.1000/example/pdf', true],
  ['/search?file=guide.pdf', false],
  ['/help/how-to-open-a-pdf', false],
])('isPdfUrl for the path %s is %s', (urlPath, isPdf) => {
  expect(isPdfUrl(`https://example.org${urlPath}`)).toBe(isPdf);
});

test.each([
  ['https://www.example.org/guidance', 'example.org'],
  ['https://WWW.Example.org', 'example.org'],
  ['https://nice.org.uk@example.com/', 'example.com'],
])('the host shown for %s is %s', (url, expectedHost) => {
  expect(getHostName(url)).toBe(expectedHost);
});

test('a link in text excludes the punctuation around it', () => {
  const links = findHttpsLinks('Check the dose (see https://example.org/bnf).');

  expect(links).toMatchObject([{ href: 'https://example.org/bnf' }]);
});

test.each([
  ['www.nice.org.uk/guidance/ng196', 'https://www.nice.org.uk/guidance/ng196'],
  ['Www.nice.org.uk', 'https://Www.nice.org.uk'],
  ['doi:10.1056/NEJMoa1107039', 'https://doi.org/10.1056/NEJMoa1107039'],
  ['DOI: 10.1016/S0140-6736(20)30183-5', 'https://doi.org/10.1016/S0140-6736(20)30183-5'],
  ['doi 10.1136/bmj.m1985', 'https://doi.org/10.1136/bmj.m1985'],
  ['https://example.org/doi:10.1056/x1', 'https://example.org/doi:10.1056/x1'],
])('%s in text is one link to %s', (linkText, href) => {
  const links = findHttpsLinks(`(see ${linkText}).`);

  expect(links).toMatchObject([{ start: 5, end: 5 + linkText.length, href }]);
});

test('links of different kinds are returned in text order', () => {
  const links = findHttpsLinks('doi:10.1056/x1, www.example.org and https://example.com');

  expect(links.map(({ href }) => getHostName(href))).toEqual([
    'doi.org',
    'example.org',
    'example.com',
  ]);
});

test.each([
  'http://www.example.org',
  'stopped it.no rash',
  'Give 2.5mg.ml',
  'jo@www.example.org',
  'DOI: 10.30 today',
])('"%s" has no link', (text) => {
  expect(findHttpsLinks(text)).toEqual([]);
});
