const lastRequestByCacheClient = new WeakMap();

/** Calls `sendRequest` after the earlier requests of `cacheClient` have settled. */
export async function enqueueRequest(cacheClient, sendRequest) {
  const previousRequest = lastRequestByCacheClient.get(cacheClient);
  const request = Promise.allSettled([previousRequest]).then(sendRequest);
  lastRequestByCacheClient.set(cacheClient, request);
  try {
    return await request;
  } finally {
    if (lastRequestByCacheClient.get(cacheClient) === request) {
      lastRequestByCacheClient.delete(cacheClient);
    }
  }
}

export function hasQueuedRequests(cacheClient) {
  return lastRequestByCacheClient.has(cacheClient);
}
