import { device, launchAppAs } from './device';
import { openModeration } from './flows';
import { expectControl, pressButton, pressButtons } from './screen';

/** Opens Moderation as `moderator`, then presses each of `buttonNames`. */
export async function launchModeration(moderator, ...buttonNames) {
  await launchAppAs(moderator);
  await openModeration();
  await pressButtons(...buttonNames);
}

/** Presses `buttonName`, drops the response to its decision, and presses Retry. */
export async function retryAfterLostResponse(buttonName) {
  const stopDropping = device.network.dropResponses(/^POST \/moderation/);
  await pressButton(buttonName);
  await expectControl('button', 'Retry');
  stopDropping();
  await device.services.networkMonitor.checkConnection();
  await pressButton('Retry');
}
