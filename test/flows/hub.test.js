import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pressAndroidBackButton } from '../support/deviceEvents';
import { createHubItem, createMember } from '../support/factories';
import { openHubItem } from '../support/flows';
import { expectRows } from '../support/lists';
import { launchAppAs, phone, restartApp } from '../support/phone';
import {
  expectControl,
  expectNoControl,
  expectText,
  openTab,
  pickOption,
  pressButton,
  pressButtons,
  pressControl,
  selectRadio,
  toggleCheckbox,
  typeText,
} from '../support/screen';

const PAGE_URL = 'https://www.example.org/guidance/ng196';

let member;

beforeEach(async () => {
  member = await createMember();
});

async function launchAndOpenItem(fields) {
  const hubItem = await createHubItem(fields);
  await launchAppAs(member);
  await openHubItem(hubItem);
  return hubItem;
}

describe('Learning Hub items', () => {
  async function fillNewItem(url) {
    await launchAppAs(member);
    await openTab('Learning Hub');
    await pressButton('New item');
    await typeText('Title', 'Managing asthma');
    await selectRadio('Guideline');
    await pickOption('Therapeutic area', 'Respiratory');
    await typeText('Summary', 'Covers diagnosis and inhaler choice.');
    await typeText('Link', url);
  }

  test('a posted item is listed with its type, area, poster, date and host', async () => {
    await fillNewItem(` ${PAGE_URL} `);

    await pressButtons('Post item', 'Back');

    await expectControl(
      'button',
      /^Managing asthma, Guideline, Respiratory, Amara Okafor, \d+ \w+ \d{4}, example.org$/,
    );
  });

  test('a link must be https', async () => {
    await fillNewItem('http://example.org/guidance');

    await pressButton('Post item');

    await expectText('Enter a link that starts with https:// and has no spaces');
  });

  test('a draft without a link survives a restart, and can be posted', async () => {
    await fillNewItem('');

    await restartApp();
    await openTab('Learning Hub');
    await pressButtons('New item', 'Post item');

    await expectText('Covers diagnosis and inhaler choice.');
    await expectNoControl('button', 'Open link');
  });

  test('the type filter lists only its items', async () => {
    await createHubItem({ title: 'Managing gout', type: 'guideline' });
    await createHubItem({ title: 'Managing sepsis', type: 'research' });
    await launchAppAs(member);
    await openTab('Learning Hub');

    await toggleCheckbox('Research');

    await expectRows(/^Managing/, ['Managing sepsis']);
  });

  test('an edit shows in the detail and the list', async () => {
    await launchAndOpenItem({ author: member });

    await pressButtons('Item options', 'Edit item');
    await typeText('Title', 'Managing atrial flutter');
    await pressButton('Save changes');

    await expectControl('heading', 'Managing atrial flutter');
    await pressButton('Back');
    await expectRows(/^Managing/, ['Managing atrial flutter']);
  });

  test('a deleted item leaves the list', async () => {
    await launchAndOpenItem({ author: member });

    await pressButtons('Item options', 'Delete item', 'Delete item');

    await expectText(/^Nothing here yet/);
  });

  test('sharing sends the title, the link and an app link', async () => {
    const { id, title } = await launchAndOpenItem({ url: PAGE_URL });

    await pressButton('Share');

    expect(phone.services.shareService.shareText).toHaveBeenCalledWith(
      `${title}\n\n${PAGE_URL}\n\nconferwell://hub/${id}`,
    );
  });
});

describe('the in-app browser', () => {
  const queryWebView = () => screen.queryByLabelText('Web page');

  async function openBrowser(url = PAGE_URL) {
    await launchAndOpenItem({ url });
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

  test('it follows only https links', async () => {
    await openBrowser();
    const urls = ['https://example.com/', 'http://example.com/', 'javascript:void(0)', 'tel:111'];

    const loadedUrls = urls.filter((url) =>
      fireEvent(queryWebView(), 'shouldStartLoadWithRequest', { url }),
    );
    fireEvent(queryWebView(), 'openWindow', { nativeEvent: { targetUrl: 'http://example.com/' } });

    expect(loadedUrls).toEqual(['https://example.com/']);
    expect(queryWebView()).toHaveProp('source', { uri: PAGE_URL });
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  test('its title and "Open in browser" follow the current page', async () => {
    await openBrowser();
    const url = 'https://example.com/evidence';

    fireEvent(queryWebView(), 'navigationStateChange', { url, canGoBack: true });
    await pressButton('Open in browser');

    await expectControl('heading', 'example.com');
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });

  test('a load error offers Retry', async () => {
    await openBrowser();

    fireEvent(queryWebView(), 'error');
    await expectText('This page didn’t load');
    await pressButton('Retry');

    expect(queryWebView()).toHaveProp('source', { uri: PAGE_URL });
  });

  test('a PDF opens in another app on Android, and in the app on iOS', async () => {
    const url = 'https://example.org/guidance.PDF?version=2';

    await openBrowser(url);

    expect({
      webViewUrl: queryWebView()?.props.source.uri,
      externalUrl: Linking.openURL.mock.lastCall?.[0],
    }).toEqual(Platform.select({ ios: { webViewUrl: url }, android: { externalUrl: url } }));
  });

  test('only the https links in a member’s text open', async () => {
    await launchAndOpenItem({ summary: `See ${PAGE_URL}, not http://example.com/old.` });

    await pressControl('link');

    expect(queryWebView()).toHaveProp('source', { uri: PAGE_URL });
  });

  if (Platform.OS === 'android') {
    test('Android’s back button goes back a page before it closes the browser', async () => {
      await openBrowser();
      fireEvent(queryWebView(), 'navigationStateChange', { url: PAGE_URL, canGoBack: true });

      pressAndroidBackButton();

      expect(phone.services.WebView.goBack).toHaveBeenCalledTimes(1);
      expect(queryWebView()).toBeOnTheScreen();
    });
  }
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
    await launchAndOpenItem({ url: PAGE_URL });

    await pressButton('Open link');
    await expectText('Something went wrong');
    consoleError.mockRestore();
    await pressButton('Restart');

    await expectControl('tab', 'Queries');
    expect(captureError.mock.calls).toEqual([[error]]);
    captureError.mockClear();
  });
});
