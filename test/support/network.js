import { phone } from './phone';
import { waitUntil } from './screen';
import { sendRequest } from './workerServer';

const ROUND_TRIP_COUNT = 3;

/** Lets the app render what it has received, and its resulting requests reach the proxy. */
export async function waitForRoundTrips() {
  for (let index = 0; index < ROUND_TRIP_COUNT; index += 1) {
    // TanStack notifies components from a zero-delay timer, so this one fires after it.
    await new Promise((resolve) => setTimeout(resolve));
    await sendRequest(null, 'GET /health');
  }
}

/** Waits until the app has no request in flight, and its responses have led to no new one. */
export function waitUntilIdle() {
  return waitUntil(async () => {
    const requests = phone.network.listRequests();
    expect(requests.filter(({ state }) => state === 'pending')).toEqual([]);
    await waitForRoundTrips();
    expect(phone.network.listRequests()).toHaveLength(requests.length);
  });
}

export function waitForSocket() {
  return waitUntil(() => expect(phone.network.countOpenSockets()).toBe(1));
}

/** Waits until the server has handled a request that matches `pattern`. */
export function waitForRequest(pattern) {
  return waitUntil(() => {
    expect(phone.network.listRequests(pattern)).toContainEqual(
      expect.objectContaining({ upstreamStatus: expect.any(Number) }),
    );
  });
}

export async function setAirplaneMode(isEnabled) {
  phone.network.setReachable(!isEnabled);
  await phone.services.networkMonitor.checkConnection();
}
