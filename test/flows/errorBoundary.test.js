import { createMember } from '../support/factories';
import { launchAndOpenHubItem } from '../support/flows';
import { phone } from '../support/phone';
import { expectControl, expectText, pressButton } from '../support/screen';

const PAGE_URL = 'https://www.example.org/guidance/ng196';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('the error boundary', () => {
  test('a screen that throws is reported, and Restart returns to the tabs', async () => {
    const error = new Error('the WebView failed to render');
    const { captureError } = phone.services.crashReporter;
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    phone.services.WebView = () => {
      throw error;
    };
    await launchAndOpenHubItem(member, { url: PAGE_URL });

    await pressButton('Open link');
    await expectText('Something went wrong');
    consoleError.mockRestore();
    await pressButton('Restart');

    await expectControl('tab', 'Queries');
    expect(captureError.mock.calls).toEqual([[error]]);
    captureError.mockClear();
  });
});
