import { createURL } from 'expo-linking';
import { POST_TYPES } from '../constants/postTypes';

const APP_LINK_PATTERN = /\/([a-z]+)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?(?:[?#]|$)/;

export function buildAppLink({ targetType, targetId }) {
  return createURL(`${POST_TYPES[targetType].resourcePath}/${targetId}`);
}

/** Returns the link's `{ targetType, targetId }`, or undefined for any other URL. */
export function parseAppLink(url) {
  const [, path, targetId] = url.toLowerCase().match(APP_LINK_PATTERN) ?? [];
  const targetType = Object.keys(POST_TYPES).find((type) => POST_TYPES[type].resourcePath === path);
  return targetType && { targetType, targetId };
}
