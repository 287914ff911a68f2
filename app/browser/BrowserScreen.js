import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WebPage } from '../../components/browser/WebPage';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { needsExternalViewer, openExternalUrl } from '../../services/externalLinks';
import { getHostName } from '../../utils/urls';

/** `route.params.url` is https: the server checks hub links, and BodyText links to nothing else. */
export function BrowserScreen({ route }) {
  const { t } = useTranslation();
  const [url, setUrl] = useState(route.params.url);
  const [hasFailed, setHasFailed] = useState(false);
  const isExternal = needsExternalViewer(route.params.url);

  useEffect(() => {
    if (isExternal) {
      openExternalUrl(route.params.url);
    }
  }, [isExternal, route.params.url]);

  function renderStatusMessage() {
    if (isExternal) {
      return (
        <StatusMessage
          icon="document-text-outline"
          title={t('hub.browser.pdfTitle')}
          message={t('hub.browser.pdfMessage')}
        >
          <Button label={t('hub.browser.openPdf')} onPress={() => openExternalUrl(url)} />
        </StatusMessage>
      );
    }
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('hub.browser.failedTitle')}
        message={t('hub.browser.failedMessage')}
      >
        <Button
          label={t('common.retry')}
          variant="secondary"
          icon="refresh"
          onPress={() => setHasFailed(false)}
        />
      </StatusMessage>
    );
  }

  const header = (
    <BackHeader isModal title={getHostName(url)}>
      <IconButton
        icon="open-outline"
        label={t('hub.browser.openExternally')}
        onPress={() => openExternalUrl(url)}
      />
    </BackHeader>
  );

  return (
    <Screen header={header}>
      {isExternal || hasFailed ? (
        <ScrollContent>{renderStatusMessage()}</ScrollContent>
      ) : (
        <WebPage initialUrl={url} onUrlChange={setUrl} onError={() => setHasFailed(true)} />
      )}
    </Screen>
  );
}
