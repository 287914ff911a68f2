import { find as findLinks } from 'linkifyjs';

export function isHttpsUrl(url) {
  return URL.canParse(url) && new URL(url).protocol === 'https:';
}

export function isPdfUrl(url) {
  return /\.pdf$/i.test(new URL(url).pathname);
}

export function getHostName(url) {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** Returns the `{ start, end, href }` of each https link in `text`. */
export function findHttpsLinks(text) {
  return findLinks(text, 'url').filter(({ value }) => isHttpsUrl(value));
}
