import { phone } from './phone';
import { waitUntil } from './screen';
import { sendRequest } from './workerServer';

const MIN_IDLE_ROUND_TRIP_COUNT = 5;

/** Lets the app render what it has received, and its resulting requests reach the proxy. */
export async function waitForRoundTrips() {
  let idleRoundTripCount = 0;
  while (idleRoundTripCount < MIN_IDLE_ROUND_TRIP_COUNT) {
    const previousRequestCount = phone.network.listRequests().length;
    // TanStack notifies components from a zero-delay timer, so this one fires after it.
    await new Promise((resolve) => setTimeout(resolve));
    await sendRequest(null, 'GET /health');
    const isIdle = phone.network.listRequests().length === previousRequestCount;
    idleRoundTripCount = isIdle ? idleRoundTripCount + 1 : 0;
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
