import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from '../support/device';
import { pressAndroidBackButton } from '../support/deviceEvents';
import { createMember } from '../support/factories';
import { launchAndOpenHubItem } from '../support/flows';
import {
  expectControl,
  expectNoControl,
  expectText,
  pressButton,
  pressControl,
} from '../support/screen';

const PAGE_URL = 'https://www.example.org/guidance/ng196';

let member;

beforeEach(async () => {
  member = await createMember();
});

describe('the in-app browser', () => {
  const queryWebView = () => screen.queryByLabelText('Web page');

  async function openBrowser(url = PAGE_URL) {
    await launchAndOpenHubItem(member, { url });
    await pressButton('Open link');
    await expectControl('heading', 'example.org');
  }

  test('it shows progress until the page has loaded', async () => {
    await openBrowser();
    expect(queryWebView()).toHaveProp('source', { uri: PAGE_URL });
    await expectControl('progressbar', 'Loading');

    fireEvent(queryWebView(), 'loadProgress', { nativeEvent: { progress: 1 } });

    await expectNoControl('progressbar');
  });

  test('its title and "Open in browser" follow the current page', async () => {
    await openBrowser();
    const url = 'https://example.com/evidence';

    fireEvent(queryWebView(), 'navigationStateChange', { url, canGoBack: true });
    await pressButton('Open in browser');

    await expectControl('heading', 'example.com');
    expect(device.services.externalLinks.openUrl).toHaveBeenCalledWith(url);
  });

  test('a load error offers Retry', async () => {
    await openBrowser();

    fireEvent(queryWebView(), 'error');
    await expectText('This page didn’t load');
    await pressButton('Retry');

    expect(queryWebView()).toHaveProp('source', { uri: PAGE_URL });
  });

  test('a PDF opens in another app on Android, and in the app on iOS', async () => {
    const url = 'https://example.org/guidance/ng136/resources/visual-summary-pdf-11067088285';

    await openBrowser(url);

    expect({
      webViewUrl: queryWebView()?.props.source.uri,
      externalUrl: device.services.externalLinks.openUrl.mock.lastCall?.[0],
    }).toEqual(Platform.select({ ios: { webViewUrl: url }, android: { externalUrl: url } }));
  });

  test('only the https links in a member’s text open', async () => {
    await launchAndOpenHubItem(member, { summary: `See ${PAGE_URL}, not http://example.com/old.` });

    await pressControl('link', /^http/);

    expect(queryWebView()).toHaveProp('source', { uri: PAGE_URL });
  });

  if (Platform.OS === 'android') {
    test('a load that completes without a navigation event is offered as a file', async () => {
      await openBrowser();

      fireEvent(queryWebView(), 'loadProgress', { nativeEvent: { progress: 1 } });
      await pressButton('Open file');

      expect(device.services.externalLinks.openUrl).toHaveBeenCalledWith(PAGE_URL);
    });

    test('Android’s back button goes back a page before it closes the browser', async () => {
      await openBrowser();
      fireEvent(queryWebView(), 'navigationStateChange', { url: PAGE_URL, canGoBack: true });

      pressAndroidBackButton();

      expect(device.services.WebView.goBack).toHaveBeenCalledTimes(1);
      expect(queryWebView()).toBeOnTheScreen();
    });
  }
});
