// The model lists the server's `contents`. Each text holds a unique marker, so a copy can be traced.
import { createHash } from 'node:crypto';
import {
  acceptReply,
  createBookmark,
  createHubItem,
  createMember,
  createModerator,
  createQuery,
  createReply,
} from '../support/factories';
import { sendRequest } from '../support/workerServer';

const PATH_BY_TARGET_TYPE = { query: 'queries', reply: 'replies', hub: 'hub' };

export function listMarkers(text) {
  return [...new Set(text.match(/Marker\d+/g))];
}

/** The choice depends only on `model.seed` and the number of earlier calls. */
export function pickItem(model, items) {
  model.pickCount += 1;
  const digest = createHash('sha256').update(`${model.seed}:${model.pickCount}`).digest();
  return items[digest.readUInt32BE() % items.length];
}

function isAvailable(content) {
  return !content.isRemoved && !content.query?.isRemoved;
}

export function pickContent(model, isEligible) {
  return pickItem(model, model.contents.filter(isAvailable).filter(isEligible));
}

export function listCurrentMarkers(model, isEligible = () => true) {
  return model.contents
    .filter(isAvailable)
    .filter(isEligible)
    .map(({ marker }) => marker);
}

/** Gives `content` a new marker, and returns its text fields. */
function renewText(model, content) {
  model.markerCount += 1;
  content.marker = `Marker${model.markerCount}`;
  const text = `${content.marker} describes the dose and its monitoring.`;
  return {
    query: { title: text, body: text },
    reply: { body: text },
    hub: { title: text, summary: text },
  }[content.targetType];
}

async function addContent(model, content) {
  const createContent = { query: createQuery, reply: createReply, hub: createHubItem }[
    content.targetType
  ];
  const { author, query } = content;
  const { id, version } = await createContent({ author, query, ...renewText(model, content) });
  model.contents.push(Object.assign(content, { id, version }));
  return content;
}

async function acceptContent(_model, reply) {
  const { query } = reply;
  await acceptReply({ reply: { ...reply, queryId: query.id }, queryAuthor: query.author });
  query.acceptedReply = reply;
}

export async function createModel(seed) {
  const [member, colleague, moderator] = await Promise.all([
    createMember(),
    createMember(),
    createModerator(),
  ]);
  const model = { seed, member, colleague, moderator, contents: [], pickCount: 0, markerCount: 0 };
  for (const author of [member, colleague, member, colleague]) {
    await addReply(model, await addContent(model, { targetType: 'query', author }));
  }
  await acceptContent(model, model.contents.at(-1));
  await addContent(model, { targetType: 'hub', author: colleague });
  return model;
}

function addReply(model, query) {
  const author = query.author === model.member ? model.colleague : model.member;
  return addContent(model, { targetType: 'reply', author, query });
}

const isEditable = (content) => !(content.query ?? content).acceptedReply;
const isEditableReply = (content) => content.targetType === 'reply' && isEditable(content);

/** Each change applies to one available content for which `isEligible` is true. */
export const SERVER_CHANGES = {
  createReply: {
    isEligible: (content) => content.targetType === 'query' && isEditable(content),
    applyChange: addReply,
  },
  editText: {
    isEligible: isEditable,
    async applyChange(model, content) {
      const route = `PATCH /${PATH_BY_TARGET_TYPE[content.targetType]}/${content.id}`;
      content.version = (
        await sendRequest(content.author, route, renewText(model, content))
      ).version;
    },
  },
  deleteReply: {
    isEligible: isEditableReply,
    async applyChange(_model, reply) {
      await sendRequest(reply.author, `DELETE /replies/${reply.id}`);
      reply.isRemoved = true;
    },
  },
  removeContent: {
    isEligible: () => true,
    async applyChange({ moderator }, content) {
      const route = `POST /moderation/reports/${content.targetType}/${content.id}/remove`;
      await sendRequest(moderator, route, { reason: 'advertising', eraseText: true });
      content.isRemoved = true;
    },
  },
  acceptReply: { isEligible: isEditableReply, applyChange: acceptContent },
  createBookmark: {
    isEligible: ({ targetType }) => targetType !== 'reply',
    async applyChange({ member }, target) {
      await createBookmark({ user: member, targetType: target.targetType, target });
      target.isBookmarked = true;
    },
  },
};
