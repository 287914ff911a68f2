import { listNotifications } from './notifications.js';
import { requestAs } from './server.js';
import { createModerator } from './users.js';

export function requestNotice({ entryId, author, ...overrides }) {
  return requestAs(author)
    .post(`/databank/${entryId}/notices`)
    .send({ kind: 'correction', body: 'The dose is 100 mg, not 1000 mg.', ...overrides });
}

/** `author` defaults to a new moderator. */
export async function createNotice({ author, ...fields }) {
  const response = await requestNotice({
    ...fields,
    author: author ?? (await createModerator()),
  }).expect(201);
  return response.body;
}

export async function requestNoticeErasure({ id }) {
  return requestAs(await createModerator()).delete(`/notices/${id}`);
}

/** Returns the user's advice_notice notifications, newest first. */
export async function listAdviceNotifications(user) {
  const { items } = await listNotifications(user);
  return items.filter(({ kind }) => kind === 'advice_notice');
}
