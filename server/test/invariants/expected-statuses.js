import { isVisible } from './model.js';

/** Returns the error status of a write to `post` by `user`, or undefined if it is allowed. */
export function getErrorStatus(model, { user, post }) {
  if (user.isDeleted) {
    return 401;
  }
  if (!isVisible(model, post)) {
    return 404;
  }
  return model.acceptedReply ? 409 : undefined;
}

export function getReportStatus(model, { reporter, post }) {
  if (reporter.isDeleted) {
    return 401;
  }
  if (post.reporters.includes(reporter)) {
    return 200;
  }
  if (!isVisible(model, post)) {
    return 404;
  }
  return reporter === post.author ? 403 : 201;
}

export function getAcceptanceStatus(model, reply) {
  const { query, acceptedReply } = model;
  const errorStatus = getErrorStatus(model, { user: query.author, post: query });
  if (errorStatus) {
    const isRepeat = errorStatus === 409 && reply === acceptedReply;
    return isRepeat ? 200 : errorStatus;
  }
  if (!isVisible(model, reply)) {
    return 404;
  }
  return reply.author === query.author ? 403 : 200;
}
