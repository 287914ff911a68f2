import { find as findLinks } from 'linkifyjs';

const WWW_PATTERN = /^www\./i;
const DOI_PATTERN = /\bdoi(?:\s?:\s?|\s)(10\.\d{4,9}\/\S+)/gi;
const DOI_RESOLVER_URL = 'https://doi.org/';
// NICE's PDF paths end in -pdf-ID, and those of many journals in /pdf.
const PDF_PATH_PATTERN = /(?:[./]pdf|[-/]pdf-\d+)\/?$/i;

export function isHttpsUrl(url) {
  return URL.canParse(url) && new URL(url).protocol === 'https:';
}

export function isPdfUrl(url) {
  return PDF_PATH_PATTERN.test(new URL(url).pathname);
}

export function getHostName(url) {
  return new URL(url).hostname.replace(/^www\./, '');
}

function findWebLinks(text) {
  return findLinks(text, 'url', { defaultProtocol: 'https' }).filter(
    ({ value, href }) => isHttpsUrl(value) || (WWW_PATTERN.test(value) && isHttpsUrl(href)),
  );
}

function findDoiLinks(text) {
  return [...text.matchAll(DOI_PATTERN)].map(({ 0: citation, 1: doi, index: start }) => {
    // linkifyjs separates the DOI from the punctuation of the sentence.
    const url = DOI_RESOLVER_URL + doi;
    const [{ href }] = findLinks(url, 'url');
    return { start, end: start + citation.length - (url.length - href.length), href };
  });
}

/** Returns the `{ start, end, href }` of each https, www. and doi: link in `text`, in order. */
export function findHttpsLinks(text) {
  const links = [...findWebLinks(text), ...findDoiLinks(text)].sort(
    (left, right) => left.start - right.start,
  );
  return links.filter((link, index) => links.slice(0, index).every(({ end }) => end <= link.start));
}
