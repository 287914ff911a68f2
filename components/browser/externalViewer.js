import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../store/toastStore';
import { isPdfUrl } from '../../utils/urls';

/** Android's WebView cannot show a PDF. */
export function needsExternalViewer(url) {
  return Platform.OS === 'android' && isPdfUrl(url);
}

export function useOpenExternalUrl() {
  const { t } = useTranslation();
  const { externalLinks } = useServices();

  return useCallback(
    (url) => externalLinks.openUrl(url).catch(() => showToast(t('hub.browser.noBrowser'))),
    [externalLinks, t],
  );
}
