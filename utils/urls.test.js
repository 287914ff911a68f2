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

test('a PDF is recognized by its path alone', () => {
  expect(isPdfUrl('https://example.org/guide.PDF?version=2#page=3')).toBe(true);
  expect(isPdfUrl('https://example.org/search?file=guide.pdf')).toBe(false);
});

test.each([
  ['https://www.example.org/guidance', 'example.org'],
  ['https://WWW.Example.org', 'example.org'],
  ['https://nice.org.uk@example.com/', 'example.com'],
])('the host shown for %s is %s', (url, expectedHost) => {
  expect(getHostName(url)).toBe(expectedHost);
});

test('a link in text excludes the punctuation around it, and a dose is no link', () => {
  const links = findHttpsLinks('Give 2.5mg.ml (see https://example.org/bnf).');

  expect(links).toMatchObject([{ href: 'https://example.org/bnf' }]);
});
