import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { retryFailedReads } from '../../api/cache/cacheClient';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

/** Shown when `result` failed and nothing is cached. */
export function LoadFailure({ result, isCompact }) {
  const { t } = useTranslation();
  const cacheClient = useQueryClient();
  const isUnreachable = result.error.code === 'network_error';
  const title = isUnreachable ? t('errors.network_error') : t('common.loadFailed');
  useAnnouncement(title);

  return (
    <StatusMessage
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="neutral"
      title={title}
      message={isUnreachable ? t('common.checkConnection') : getErrorMessage(result.error)}
      isCompact={isCompact}
    >
      <Button
        label={t('common.retry')}
        variant="secondary"
        icon="refresh"
        onPress={() => retryFailedReads(cacheClient)}
      />
    </StatusMessage>
  );
}
