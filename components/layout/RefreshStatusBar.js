import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryFailedReads } from '../../api/cache/cacheClient';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TONES } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockTick } from '../../store/clockStore';
import { useIsOnline } from '../../store/connectivityStore';
import { formatDateTime } from '../../utils/dates';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

function StatusRow({ tone, icon, title, updatedAt, hasMargin, children }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { foreground, background } = TONES[tone];
  useClockTick();

  return (
    <Row style={[styles.bar, hasMargin && styles.margin, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text
        variant="caption"
        color={foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        <Text variant="caption" color={foreground} isBold>
          {title}
        </Text>
        {updatedAt > 0 && t('common.offline.lastUpdated', { time: formatDateTime(updatedAt) })}
      </Text>
      {children}
    </Row>
  );
}

function FailedRefreshBar({ isRetrying, ...props }) {
  const { t } = useTranslation();
  const cacheClient = useQueryClient();
  const title = t('common.refreshFailed');
  useAnnouncement(title);

  return (
    <StatusRow tone="warning" icon="alert-circle" title={title} {...props}>
      {isRetrying ? (
        <Spinner color="warning" style={styles.spinner} />
      ) : (
        <TextButton
          label={t('common.retry')}
          icon="refresh"
          color="warning"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={() => retryFailedReads(cacheClient)}
        />
      )}
    </StatusRow>
  );
}

function getOldestUpdateTime(readStatuses) {
  return readStatuses.length > 0 ? Math.min(...readStatuses.map(({ updatedAt }) => updatedAt)) : 0;
}

/** Renders while offline, or while one of `readStatuses` has `hasFailed`. */
export function RefreshStatusBar({ readStatuses, hasMargin }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failedStatuses = readStatuses.filter(({ hasFailed }) => hasFailed);

  if (!isOnline) {
    return (
      <StatusRow
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        updatedAt={getOldestUpdateTime(readStatuses)}
        hasMargin={hasMargin}
      />
    );
  }
  if (failedStatuses.length === 0) {
    return null;
  }
  return (
    <FailedRefreshBar
      updatedAt={getOldestUpdateTime(failedStatuses)}
      isRetrying={failedStatuses.every(({ isRetrying }) => isRetrying)}
      hasMargin={hasMargin}
    />
  );
}

const styles = StyleSheet.create({
  // marginBottom separates the bar from DisclaimerBanner, which can have the same tone.
  bar: { marginBottom: 2, paddingHorizontal: SPACING.lg },
  margin: { marginBottom: SPACING.sm },
  message: { flex: 1, paddingVertical: SPACING.sm },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
