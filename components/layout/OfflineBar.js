import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../store/connectivityStore';
import { formatDateTime } from '../../utils/dates';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function OfflineBar({ updatedAt, hasMargin }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }

  const message = (
    <>
      <Text variant="caption" color="textSecondary" isBold>
        {t('common.offline.title')}
      </Text>
      {updatedAt > 0 && t('common.offline.lastUpdated', { time: formatDateTime(updatedAt) })}
    </>
  );
  return (
    <View style={hasMargin && styles.margin}>
      <Notice
        isBanner
        tone="neutral"
        icon="cloud-offline-outline"
        message={message}
        maxFontScale={MAX_BAR_FONT_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { marginBottom: SPACING.sm } });
