import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryFailedReads } from '../../api/cache/cacheClient';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Spinner';
import { TextButton } from '../ui/TextButton';

/** Replaces the part of a search whose `status` is 'loading' or 'failed'. */
export function SearchStatus({ status }) {
  const { t } = useTranslation();
  const cacheClient = useQueryClient();
  const failureMessage = status === 'failed' && t('search.incomplete');
  useAnnouncement(failureMessage);

  if (!failureMessage) {
    return <Spinner style={styles.spinner} />;
  }
  return (
    <Notice tone="warning" icon="alert-circle" message={failureMessage}>
      <TextButton
        label={t('common.retry')}
        icon="refresh"
        color="warning"
        alignSelf="flex-start"
        onPress={() => retryFailedReads(cacheClient)}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ spinner: { height: MIN_TOUCH_SIZE } });
