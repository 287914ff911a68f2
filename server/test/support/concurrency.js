/** Sends `requestCount` requests at once and returns the number of responses with each status. */
export async function countParallelStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_value, index) => sendRequest(index)),
  );
  const countsByStatus = {};
  for (const { status } of responses) {
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}
