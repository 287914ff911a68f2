import { matchesSearchText } from '../../utils/savedSearch';

/** The list parameters that the phone can apply, by their names in the API. */
const MATCHERS = {
  authorId: (post, authorId) => post.authorId === authorId,
  category: (post, categoryId) => post.categoryId === categoryId,
  q: matchesSearchText,
  state: (post, state) => post.state === state,
  subscribedCategories: (post, categoryIds) => categoryIds.includes(post.categoryId),
  therapeuticArea: (post, therapeuticArea) => post.therapeuticArea === therapeuticArea,
  type: (post, type) => post.type === type,
  unanswered: (post) => post.state === 'open' && post.replyCount === 0,
};

function getPostTime({ acceptedAt, createdAt }) {
  return Date.parse(acceptedAt ?? createdAt);
}

// The server's order: open queries first, then the newest.
function comparePosts(first, second) {
  const stateOrder = Number(second.state === 'open') - Number(first.state === 'open');
  return stateOrder || getPostTime(second) - getPostTime(first);
}

/** Returns undefined when `params` has a filter that only the server can apply. */
export function filterSavedPosts(posts, params) {
  const filters = Object.entries(params).filter(([, value]) => value !== undefined);
  if (!filters.every(([name]) => name in MATCHERS)) {
    return undefined;
  }
  return posts
    .filter(({ isAuthorBlocked }) => !isAuthorBlocked)
    .filter((post) => filters.every(([name, value]) => MATCHERS[name](post, value)))
    .sort(comparePosts);
}
