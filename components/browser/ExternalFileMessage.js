import { useTranslation } from 'react-i18next';
import { isPdfUrl } from '../../utils/urls';
import { ScrollContent } from '../layout/ScrollContent';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';
import { useOpenExternalUrl } from './externalViewer';

/** Replaces a page whose `url` is a file that the WebView cannot show. */
export function ExternalFileMessage({ url }) {
  const { t } = useTranslation();
  const openExternalUrl = useOpenExternalUrl();
  const isPdf = isPdfUrl(url);

  return (
    <ScrollContent>
      <StatusMessage
        icon="document-text-outline"
        title={isPdf ? t('hub.browser.pdfTitle') : t('hub.browser.fileTitle')}
        message={isPdf ? t('hub.browser.pdfMessage') : t('hub.browser.fileMessage')}
      >
        <Button
          label={isPdf ? t('hub.browser.openPdf') : t('hub.browser.openFile')}
          onPress={() => openExternalUrl(url)}
        />
      </StatusMessage>
    </ScrollContent>
  );
}
