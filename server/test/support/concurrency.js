/** Awaits concurrent `requests`, and returns the number of responses with each status. */
export async function countStatuses(requests) {
  const countsByStatus = {};
  for (const { status } of await Promise.all(requests)) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}

/** countStatuses for `requestCount` calls of `sendRequest(index)`. */
export function countParallelStatuses(requestCount, sendRequest) {
  return countStatuses(Array.from({ length: requestCount }, (_value, index) => sendRequest(index)));
}
