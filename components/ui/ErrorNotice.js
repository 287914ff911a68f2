import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

/** Shows the message of `error`, with Retry when `error.isRetryable`. */
export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <Notice tone="danger" icon="alert-circle" message={message}>
      {error.isRetryable && (
        <TextButton
          label={t('common.retry')}
          icon="refresh"
          color="danger"
          alignSelf="flex-start"
          onPress={onRetry}
        />
      )}
    </Notice>
  );
}
