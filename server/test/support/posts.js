import { requestAs } from './server.js';

export function requestPostChanges(user, targets) {
  return requestAs(user).post('/posts/changes').send({ targets });
}

export async function listPostChanges(user, targets) {
  const response = await requestPostChanges(user, targets).expect(200);
  return response.body.items;
}
