import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { showToast } from '../../store/toastStore';
import { isHttpsUrl } from '../../utils/urls';
import { Column } from '../ui/Flex';
import { ExternalFileMessage } from './ExternalFileMessage';
import { needsExternalViewer, useOpenExternalUrl } from './externalViewer';

// WebView opens a URL outside originWhitelist in another app, so shouldLoadUrl enforces https.
const ANY_ORIGIN = ['*'];
const MIN_VISIBLE_PROGRESS = 0.08;

function ProgressBar({ progress }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const width = `${Math.max(progress, MIN_VISIBLE_PROGRESS) * 100}%`;

  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={[styles.track, { width, backgroundColor: colors.primary }]}
        />
      )}
    </View>
  );
}

/**
 * Shows the https page at `initialUrl`, and the https pages that it links to.
 *
 * @param {object} props
 * @param {(url: string) => void} props.onUrlChange
 * @param {() => void} props.onError
 */
export function WebPage({ initialUrl, onUrlChange, onError }) {
  const { t } = useTranslation();
  const { WebView } = useServices();
  const { colors } = useAppearance();
  const openExternalUrl = useOpenExternalUrl();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const webViewRef = useRef(null);
  const [source] = useState({ uri: initialUrl });
  const [progress, setProgress] = useState(0);
  const [canGoBack, setCanGoBack] = useState(false);
  const [hasNavigated, setHasNavigated] = useState(false);
  // Android passes a file to DownloadManager, so its load completes without a navigation event.
  const isDownload = Platform.OS === 'android' && progress === 1 && !hasNavigated;
  useAndroidBackButton(() => webViewRef.current.goBack(), { isEnabled: canGoBack && isFocused });

  function shouldLoadUrl({ url, isTopFrame = true }) {
    if (!isTopFrame) {
      return isHttpsUrl(url) || url.startsWith('about:');
    }
    if (!isHttpsUrl(url)) {
      showToast(t('hub.browser.insecureLink'));
      return false;
    }
    if (needsExternalViewer(url)) {
      openExternalUrl(url);
      return false;
    }
    return true;
  }

  function handleOpenWindow({ nativeEvent: { targetUrl } }) {
    if (shouldLoadUrl({ url: targetUrl })) {
      // WebView ignores an unchanged source, so setting it would not reopen a link after goBack.
      webViewRef.current.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
    }
  }

  function handleNavigationStateChange(navigationState) {
    setCanGoBack(navigationState.canGoBack);
    if (isHttpsUrl(navigationState.url)) {
      setHasNavigated(true);
      onUrlChange(navigationState.url);
    }
  }

  return (
    <Column isFlexible style={{ paddingBottom: insets.bottom }}>
      <ProgressBar progress={progress} />
      <WebView
        ref={webViewRef}
        source={source}
        originWhitelist={ANY_ORIGIN}
        allowsBackForwardNavigationGestures={canGoBack}
        onShouldStartLoadWithRequest={shouldLoadUrl}
        onOpenWindow={handleOpenWindow}
        onNavigationStateChange={handleNavigationStateChange}
        onLoadProgress={({ nativeEvent }) => setProgress(nativeEvent.progress)}
        onError={onError}
        onRenderProcessGone={onError}
        onContentProcessDidTerminate={onError}
      />
      {isDownload && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <ExternalFileMessage url={source.uri} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ track: { height: 2 } });
