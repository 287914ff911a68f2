import { device } from '../support/device';
import { createMember } from '../support/factories';
import { launchAndOpenHubItem } from '../support/flows';
import { expectControl, expectText, pressButton } from '../support/screen';

const PAGE_URL = 'https://www.example.org/guidance/ng196';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('the error boundary', () => {
  const error = new Error('the WebView failed to render');

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    device.services.WebView = () => {
      throw error;
    };
    await launchAndOpenHubItem(member, { url: PAGE_URL });
    await pressButton('Open link');
    await expectText('Something went wrong');
    consoleError.mockRestore();
  });

  test('it reports the error', async () => {
    expect(device.services.crashReporter.captureError.mock.calls).toEqual([[error]]);
  });

  test('Restart returns to the tabs', async () => {
    await pressButton('Restart');

    await expectControl('tab', 'Queries');
  });
});
