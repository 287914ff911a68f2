import { linkingModule, reactNativeModules } from './nativeModules';

import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { WebPage } from '../../components/browser/WebPage';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { ServicesContext } from '../../context/ServicesContext';
import '../../i18n';
import { externalLinks } from '../../services/externalLinks';

const mockDispatchCommand = jest.fn();

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: (_view, name, args) => mockDispatchCommand(name, args),
}));

const PAGE_URL = 'https://example.org/guidance';
const LOCK_IDENTIFIER = 7;

const { shouldStartLoadWithLockIdentifier } = reactNativeModules.RNCWebViewModule;
const handleError = jest.fn();
const handleUrlChange = jest.fn();

function emitNativeEvent(handlerName, nativeEvent) {
  const { props } = screen.UNSAFE_getByType('RNCWebView');
  act(() => props[handlerName]({ nativeEvent, persist() {}, isDefaultPrevented: () => false }));
}

function requestLoad(request) {
  emitNativeEvent('onShouldStartLoadWithRequest', { ...request, lockIdentifier: LOCK_IDENTIFIER });
}

beforeEach(() => {
  render(
    <ServicesContext value={{ WebView, externalLinks }}>
      <AppearanceProvider>
        <WebPage initialUrl={PAGE_URL} onUrlChange={handleUrlChange} onError={handleError} />
      </AppearanceProvider>
    </ServicesContext>,
  );
});

afterEach(() => screen.unmount());

test.each([
  [{ url: 'https://example.com/' }, true],
  [{ url: 'http://example.com/' }, false],
  [{ url: 'javascript:void(0)' }, false],
  [{ url: 'tel:111' }, false],
  [{ url: 'about:blank', isTopFrame: false }, true],
  [{ url: 'http://example.com/', isTopFrame: false }, false],
])('for %j, shouldStart is %s and no other app opens', async (request, shouldStart) => {
  requestLoad(request);
  await new Promise(setImmediate);

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(shouldStart, LOCK_IDENTIFIER);
  expect(linkingModule.openURL).not.toHaveBeenCalled();
});

test('a linked PDF opens in another app only on Android', () => {
  const url = `${PAGE_URL}/resources/visual-summary-pdf-11067088285`;

  requestLoad({ url });

  expect(shouldStartLoadWithLockIdentifier.mock.lastCall[0]).toBe(Platform.OS === 'ios');
  expect(linkingModule.openURL.mock.calls).toEqual(Platform.select({ ios: [], android: [[url]] }));
});

test.each([
  [
    'https://example.com/',
    [['injectJavaScript', ['location.assign("https://example.com/"); true;']]],
  ],
  ['http://example.com/', []],
])('a new window for %s dispatches %j', (targetUrl, expectedCommands) => {
  emitNativeEvent('onOpenWindow', { targetUrl });

  expect(mockDispatchCommand.mock.calls).toEqual(expectedCommands);
});

test('a navigation calls onUrlChange', () => {
  emitNativeEvent('onLoadingStart', { url: 'https://example.com/', canGoBack: false });

  expect(handleUrlChange).toHaveBeenCalledWith('https://example.com/');
});

test.each([
  'onLoadingError',
  Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' }),
])('%s calls onError', (handlerName) => {
  emitNativeEvent(handlerName, {});

  expect(handleError).toHaveBeenCalledTimes(1);
});
