// Each function stores the posts of one API page, and returns the page to cache:
// - A row refers to its post by `postKey`.
// - A page with text of its own (replies, excerpts) lists the `revisions` that the text belongs to.
import { POST_TYPES } from '../../constants/postTypes';
import { getPostKey, getSharedRevision } from './postRecords';
import { storePosts, storeTitles } from './postStore';

// A response is at least as new as the revision that was stored when its request started.
function buildRevisions(targets, read) {
  return Object.fromEntries(
    targets.map(({ revision = 0, ...target }) => {
      const postKey = getPostKey(target);
      return [postKey, Math.max(revision, getSharedRevision(read.records, postKey))];
    }),
  );
}

/** `page.items` are queries, hub items or Data Bank results. */
export function storePostPage(cacheClient, { page, read, targetType }) {
  const changes = [];
  const excerptTargets = [];
  const items = [];
  for (const { excerpt, highlightRanges, isPrefixOnly, searchMatch, ...post } of page.items) {
    const target = { targetType, targetId: post.id };
    const row = { id: post.id, postKey: getPostKey(target) };
    changes.push({ ...target, target: post });
    if (highlightRanges || searchMatch) {
      row.match = searchMatch ?? { excerpt, highlightRanges, isPrefixOnly };
      excerptTargets.push({ ...target, revision: post.revision });
    }
    items.push(row);
  }

  storePosts(cacheClient, changes, read);
  return { ...page, items, revisions: buildRevisions(excerptTargets, read) };
}

export function storeBookmarkPage(cacheClient, { page, read }) {
  storePosts(cacheClient, page.items, read);
  const items = page.items.map((bookmark) => ({
    ...bookmark,
    target: undefined,
    postKey: getPostKey(bookmark),
  }));
  return { ...page, items };
}

export function storeNotificationPage(cacheClient, { page, read }) {
  const titledTargets = [];
  const items = page.items.map((notification) => {
    if (!POST_TYPES[notification.target?.type]) {
      return notification;
    }
    const { title, ...target } = notification.target;
    const titledTarget = { targetType: target.type, targetId: target.id, title };
    titledTargets.push(titledTarget);
    const subject = notification.subject && { ...notification.subject, title: null };
    return { ...notification, target, subject, postKey: getPostKey(titledTarget) };
  });

  storeTitles(cacheClient, titledTargets, read);
  return { ...page, items };
}

export function storeOwnReplyPage(cacheClient, { page, read }) {
  const titledTargets = [];
  const items = page.items.map(({ queryTitle: title, queryRevision: revision, ...reply }) => {
    const titledTarget = { targetType: 'query', targetId: reply.queryId, title, revision };
    titledTargets.push(titledTarget);
    return { ...reply, postKey: getPostKey(titledTarget) };
  });

  storeTitles(cacheClient, titledTargets, read);
  return { ...page, items, revisions: buildRevisions(titledTargets, read) };
}

/** A thread's page holds no post, so only its `revisions` are added. */
export function storeThreadPage(_cacheClient, { page, read, queryId }) {
  const postKey = getPostKey({ targetType: 'query', targetId: queryId });
  return { ...page, revisions: { [postKey]: getSharedRevision(read.records, postKey) } };
}
