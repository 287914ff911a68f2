import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExternalFileMessage } from '../../components/browser/ExternalFileMessage';
import { needsExternalViewer, useOpenExternalUrl } from '../../components/browser/externalViewer';
import { WebPage } from '../../components/browser/WebPage';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { getHostName } from '../../utils/urls';

function PageFailure({ onRetry }) {
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <StatusMessage
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('hub.browser.failedTitle')}
        message={t('hub.browser.failedMessage')}
      >
        <Button label={t('common.retry')} variant="secondary" icon="refresh" onPress={onRetry} />
      </StatusMessage>
    </ScrollContent>
  );
}

/** `route.params.url` is https: the server checks hub links, and BodyText links to nothing else. */
export function BrowserScreen({ route }) {
  const { t } = useTranslation();
  const openExternalUrl = useOpenExternalUrl();
  const [url, setUrl] = useState(route.params.url);
  const [hasFailed, setHasFailed] = useState(false);
  const isExternal = needsExternalViewer(route.params.url);

  useEffect(() => {
    if (isExternal) {
      openExternalUrl(route.params.url);
    }
  }, [isExternal, openExternalUrl, route.params.url]);

  function renderContent() {
    if (isExternal) {
      return <ExternalFileMessage url={url} />;
    }
    if (hasFailed) {
      return <PageFailure onRetry={() => setHasFailed(false)} />;
    }
    return <WebPage initialUrl={url} onUrlChange={setUrl} onError={() => setHasFailed(true)} />;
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

  return <Screen header={header}>{renderContent()}</Screen>;
}
