import { device } from './device';
import { waitForRequest, waitUntilIdle } from './network';
import { expectText, pressButton } from './screen';

/** The server handles the button's write. Reads fail too, so the app does not learn its outcome. */
export async function pressWithLostResponse(buttonName) {
  await waitUntilIdle();
  const removeFault = device.network.dropResponses(/^(?!GET \/health)/);
  await pressButton(buttonName);
  await expectText("Can't reach the server");
  await waitUntilIdle();
  removeFault();
}

/** The server handles the button's write. Returns a function that releases the response. */
export async function pressWithHeldResponse(buttonName, pattern) {
  const releaseResponse = device.network.holdResponses(pattern);
  await pressButton(buttonName);
  await waitForRequest(pattern);
  return releaseResponse;
}
