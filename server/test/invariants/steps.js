import { requestAcceptance } from '../support/queries.js';
import { requestDecision, requestReport } from '../support/reports.js';
import { requestAs } from '../support/server.js';
import { getAcceptanceStatus, getErrorStatus, getReportStatus } from './expected-statuses.js';
import { buildPost, isVisible, listPosts } from './model.js';

function selectItem(items, index) {
  return items[index % items.length];
}

async function postReply(model, { member }) {
  const response = await requestAs(member)
    .post(`/queries/${model.query.targetId}/replies`)
    .send({ body: `Advice number ${model.replies.length}` })
    .expect(getErrorStatus(model, { user: member, post: model.query }) ?? 201);
  if (response.ok) {
    model.replies.push(buildPost('reply', response.body, member));
  }
}

async function editReply(model, { reply }) {
  const body = `${reply.body}, edited`;
  const response = await requestAs(reply.author)
    .patch(`/replies/${reply.targetId}`)
    .send({ body })
    .expect(getErrorStatus(model, { user: reply.author, post: reply }) ?? 200);
  if (response.ok) {
    Object.assign(reply, { body, version: reply.version + 1 });
  }
}

async function deleteReply(model, { reply }) {
  const response = await requestAs(reply.author)
    .delete(`/replies/${reply.targetId}`)
    .expect(getErrorStatus(model, { user: reply.author, post: reply }) ?? 204);
  if (response.ok) {
    reply.state = 'deleted';
  }
}

async function acceptReply(model, { reply }) {
  const response = await requestAcceptance({
    author: model.query.author,
    reply: { id: reply.targetId, queryId: model.query.targetId, version: reply.version },
  }).expect(getAcceptanceStatus(model, reply));
  if (response.ok) {
    model.acceptedReply = reply;
  }
}

async function reportPost(model, { reporters, post }) {
  for (const reporter of reporters) {
    const expectedStatus = getReportStatus(model, { reporter, post });
    await requestReport(post, { reporter }).expect(expectedStatus);
    if (expectedStatus === 201) {
      post.reporters.push(reporter);
    }
  }
}

async function decideReports(model, { reportedPost, decision, eraseText }) {
  if (!reportedPost) {
    return;
  }
  await requestDecision(reportedPost, { moderator: model.moderator, decision, eraseText }).expect(
    204,
  );
  reportedPost.reporters = [];
  if (decision === 'remove') {
    reportedPost.state = 'removed';
  }
}

async function toggleEntryHidden(model) {
  if (!model.acceptedReply || !isVisible(model, model.acceptedReply)) {
    return;
  }
  model.isEntryHidden = !model.isEntryHidden;
  await requestAs(model.moderator)
    .patch(`/databank/${model.query.targetId}`)
    .send({ hidden: model.isEntryHidden })
    .expect(200);
}

async function deleteAccount(_model, { member }) {
  await requestAs(member)
    .delete('/me')
    .expect(member.isDeleted ? 401 : 204);
  member.isDeleted = true;
}

/** Each step sends its request, expects the status that the model predicts, and updates the model. */
export const STEPS = {
  postReply,
  editReply,
  deleteReply,
  acceptReply,
  reportPost,
  decideReports,
  toggleEntryHidden,
  deleteAccount,
};

export function runStep(model, { name, postIndex, memberIndexes, decision, eraseText }) {
  const posts = listPosts(model);
  const reporters = memberIndexes.map((index) => selectItem(model.members, index));
  const reportedPosts = posts.filter((post) => post.reporters.length > 0);
  // Most steps need a reply, so each sequence starts by posting one.
  const executeStep = model.replies.length === 0 ? postReply : STEPS[name];
  return executeStep(model, {
    member: reporters[0],
    reporters,
    post: selectItem(posts, postIndex),
    reply: selectItem(model.replies, postIndex),
    reportedPost: selectItem(reportedPosts, postIndex),
    decision,
    eraseText,
  });
}
