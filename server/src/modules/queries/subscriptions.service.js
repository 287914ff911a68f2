import { assertFound } from '../../common/errors.js';
import { isQueryVisible } from './queries.repository.js';
import { insertSubscription } from './subscriptions.repository.js';

export async function createSubscription(db, { queryId, userId }) {
  assertFound(await isQueryVisible(db, queryId), 'queryId', queryId);
  await insertSubscription(db, { queryId, userId });
}
