import { device, launchApp, launchAppAs, quitApp } from './device';
import { countDueTimers, countInFlightRequests, waitForRender } from './pendingWork';
import { expectText, waitUntil } from './screen';

/** Matches every route but /health, whose failure would put the app offline. */
export const API_ROUTES = /^\w+ \/(?!health)/;

/** `assertCondition` must hold before and after a render, because a render can start requests. */
function waitUntilStable(assertCondition) {
  function assertStable() {
    expect(countDueTimers()).toBe(0);
    assertCondition();
  }

  return waitUntil(async () => {
    assertStable();
    await waitForRender();
    assertStable();
  });
}

/** Waits until every request that the app can send without a response has reached the proxy. */
export function waitUntilRequestsSent() {
  return waitUntilStable(() => {
    const pendingRequests = device.network
      .listRequests()
      .filter(({ state }) => state === 'pending');
    expect(pendingRequests).toHaveLength(countInFlightRequests());
  });
}

/** Waits until the app has no request, retry, cache save or render pending. */
export function waitUntilIdle() {
  return waitUntilStable(() => expect(countInFlightRequests()).toBe(0));
}

export function waitForSocket() {
  return waitUntil(() => expect(device.network.countOpenSockets()).toBe(1));
}

/** Waits for the socket, and for the synchronization that its opening starts. */
export async function waitUntilSynchronized() {
  await waitForSocket();
  await waitUntilIdle();
}

export async function launchAndSynchronize(user) {
  await launchAppAs(user);
  await waitUntilSynchronized();
}

/** Stops live updates, so that the screen keeps its current data until a write refetches it. */
export async function disconnectSocket() {
  await waitForSocket();
  device.network.blockSockets();
  await waitUntilIdle();
}

/** Waits until the server has handled a request that matches `pattern`. */
export function waitForRequest(pattern) {
  return waitUntil(() => {
    expect(device.network.listRequests(pattern)).toContainEqual(
      expect.objectContaining({ upstreamStatus: expect.any(Number) }),
    );
  });
}

export async function setAirplaneMode(isEnabled) {
  device.network.setReachable(!isEnabled);
  await device.services.networkMonitor.checkConnection();
}

export async function restartInAirplaneMode() {
  await quitApp();
  await setAirplaneMode(true);
  await launchApp();
  await expectText(/^Offline/);
}
