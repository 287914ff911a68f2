import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { showToast } from '../store/toastStore';
import { isPdfUrl } from '../utils/urls';

/** Android's WebView cannot show a PDF. */
export function needsExternalViewer(url) {
  return Platform.OS === 'android' && isPdfUrl(url);
}

/** openURL rejects on a phone whose browser is disabled. */
export function openExternalUrl(url) {
  openURL(url).catch(() => showToast(t('hub.browser.noBrowser')));
}
