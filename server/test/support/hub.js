import { requestAs } from './server.js';
import { createVerifiedUser } from './users.js';

export function buildHubItemPayload(overrides) {
  return {
    title: 'Hypertension guideline update',
    type: 'guideline',
    therapeuticArea: 'cardiology',
    summary: 'Covers home monitoring and postural readings.',
    ...overrides,
  };
}

export async function createHubItem({ author, ...overrides } = {}) {
  const response = await requestAs(author ?? (await createVerifiedUser()))
    .post('/hub')
    .send(buildHubItemPayload(overrides))
    .expect(201);
  return response.body;
}
