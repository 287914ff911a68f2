import { LIMITS } from '../../api/generated/constraints';
import { API_URL } from './settings';

const MAX_LENGTH_BY_KEY = {
  name: LIMITS.PersonName.maxLength,
  specialty: LIMITS.Specialty.maxLength,
  categoryName: LIMITS.CategoryName.maxLength,
  title: LIMITS.QueryTitle.maxLength,
  queryTitle: LIMITS.QueryTitle.maxLength,
  body: LIMITS.ReplyBody.maxLength,
  queryBody: LIMITS.QueryBody.maxLength,
  adviceBody: LIMITS.ReplyBody.maxLength,
  summary: LIMITS.HubItemSummary.maxLength,
  rejectReason: LIMITS.ModerationReason.maxLength,
  targetName: LIMITS.PersonName.maxLength,
};
const PADDING_TEXT = ' pseudopseudohypoparathyroidism with eGFR <30';
const AUTHOR_KEYS = ['author', 'authorId', 'queryAuthor', 'adviceAuthor', 'adviceAuthorId'];

function padToMaxLength(key, value) {
  const maxLength = MAX_LENGTH_BY_KEY[key];
  return maxLength && typeof value === 'string' ? value.padEnd(maxLength, PADDING_TEXT) : value;
}

/** Returns a route handler that passes the server's JSON through the reviver `replaceValue`. */
function createRewriter(replaceValue) {
  return async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), replaceValue) });
  };
}

/** Each handler puts a screen in that state by intercepting the screen's own requests. */
export const ROUTE_HANDLER_BY_STATE = {
  loading: () => {},
  error: (route) => route.abort(),
  unavailable: (route) => route.fulfill({ status: 404, json: { code: 'not_found' } }),
  empty: (route) => route.fulfill({ json: { items: [], suggestions: [], unreadCount: 0 } }),
  'longest-text': createRewriter(padToMaxLength),
  'former-member': createRewriter((key, value) => (AUTHOR_KEYS.includes(key) ? null : value)),
};

/** Returns 404 for each query. Other requests stay in flight, because a list would restore it. */
export async function simulateQueryDeletion(page) {
  await page.route(`${API_URL}/**`, ROUTE_HANDLER_BY_STATE.loading);
  await page.route(`${API_URL}/queries/**`, ROUTE_HANDLER_BY_STATE.unavailable);
}

export const LIST_STATES = ['loading', 'empty', 'error', 'offline', 'longest-text'];
export const DETAIL_STATES = [
  'loading',
  'error',
  'offline',
  'unavailable',
  'longest-text',
  'former-member',
];
