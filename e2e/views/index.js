import { ACCOUNT_VIEWS } from './account';
import { JOINING_VIEWS } from './joining';
import { LIBRARY_VIEWS } from './library';
import { MODERATION_VIEWS } from './moderation';
import { QUERY_VIEWS } from './queries';

/** @type {import('../support/openView').View[]} */
export const VIEWS = [
  ...JOINING_VIEWS,
  ...QUERY_VIEWS,
  ...LIBRARY_VIEWS,
  ...ACCOUNT_VIEWS,
  ...MODERATION_VIEWS,
];
