import { createURL } from 'expo-linking';

const PATH_BY_TARGET_TYPE = { query: 'queries', databank: 'databank', hub: 'hub' };
const APP_LINK_PATTERN = /\/([a-z]+)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]|$)/;

export function buildAppLink({ targetType, targetId }) {
  return createURL(`${PATH_BY_TARGET_TYPE[targetType]}/${targetId}`);
}

/** Returns the link's `{ targetType, targetId }`, or undefined for any other URL. */
export function parseAppLink(url) {
  const [, path, targetId] = url.toLowerCase().match(APP_LINK_PATTERN) ?? [];
  const targetType = Object.keys(PATH_BY_TARGET_TYPE).find(
    (type) => PATH_BY_TARGET_TYPE[type] === path,
  );
  return targetType && { targetType, targetId };
}
