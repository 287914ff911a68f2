import { ACCOUNT_VIEWS } from './account';
import { ANSWERING_VIEWS } from './answering';
import { AUTH_VIEWS } from './auth';
import { CPD_VIEWS } from './cpd';
import { LIBRARY_VIEWS } from './library';
import { MODERATION_VIEWS } from './moderation';
import { NOTICE_VIEWS } from './notices';
import { QUERY_VIEWS } from './queries';
import { WRITE_VIEWS } from './writes';

/** @type {import('../support/openView').View[]} */
export const VIEWS = [
  ...AUTH_VIEWS,
  ...QUERY_VIEWS,
  ...ANSWERING_VIEWS,
  ...WRITE_VIEWS,
  ...LIBRARY_VIEWS,
  ...NOTICE_VIEWS,
  ...CPD_VIEWS,
  ...ACCOUNT_VIEWS,
  ...MODERATION_VIEWS,
];
