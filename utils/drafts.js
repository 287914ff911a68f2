import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

// A draft's key is `${kind}:${id}`. Only an edit's key has the same id as its values.

export function parseDraftKey(draftKey) {
  const [kind, id] = draftKey.split(':');
  return { kind, id };
}

export function getUserDraftKey(userId, draftKey) {
  return `${userId}:${draftKey}`;
}

function isEditDraft(draftKey, draft) {
  return parseDraftKey(draftKey).id === draft.id;
}

function normalizeValue(value) {
  if (Array.isArray(value)) {
    return String(value.map(({ code }) => code).sort());
  }
  return String(value ?? '').trim();
}

/** True when `post`, which has the draft's id, results from sending the draft's current values. */
export function isDraftPosted(draftKey, draft, post) {
  const isNewer =
    !isEditDraft(draftKey, draft) || post.version > (draft.expectedVersion ?? Infinity);
  const sharedNames = Object.keys(draft).filter((name) => name in post);
  return (
    isNewer &&
    sharedNames.every((name) => normalizeValue(draft[name]) === normalizeValue(post[name]))
  );
}

/** Format version 1 did not record the version that a draft was based on. Null means unknown. */
export function upgradeDraft(draftKey, draft) {
  if (isEditDraft(draftKey, draft)) {
    return { ...draft, expectedVersion: null };
  }
  return parseDraftKey(draftKey).kind === 'newReply' ? { ...draft, queryVersion: null } : draft;
}

const isString = (value) => typeof value === 'string';

/** The draft fields whose type the forms depend on. Any other field holds a primitive or null. */
const VALIDATOR_BY_FIELD_NAME = {
  id: isString,
  title: isString,
  body: isString,
  summary: isString,
  url: isString,
  learning: isString,
  benefit: isString,
  activityDate: (date) => isString(date) && isValid(parseISO(date)),
  conditionTags: (tags) =>
    Array.isArray(tags) && tags.every((tag) => isString(tag?.code) && isString(tag.title)),
};

/** Returns the saved `draft` without the fields that would crash its form. */
export function omitInvalidFields(draft) {
  const isValidField = ([name, value]) =>
    VALIDATOR_BY_FIELD_NAME[name]?.(value) ?? (value === null || typeof value !== 'object');
  return Object.fromEntries(Object.entries(draft).filter(isValidField));
}

/** Returns why `postId`, which is `query` or one of its replies, cannot be edited, or undefined. */
export function getUneditableReason(query, postId) {
  if (query === null) {
    return 'unavailable';
  }
  if (query?.state !== 'resolved') {
    return undefined;
  }
  return query.acceptedReplyId === postId ? 'accepted' : 'resolved';
}
