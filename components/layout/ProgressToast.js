import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Row } from '../ui/Flex';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

/** Appears `slowRequestMs` after it mounts, and takes no touches. */
export function ProgressToast({ style }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { slowRequestMs } = useServices().durations;
  const [isSlow, setIsSlow] = useState(false);
  const message = t('forms.outcome.pending');
  useAnnouncement(isSlow && message);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), slowRequestMs);
    return () => clearTimeout(timer);
  }, [slowRequestMs]);

  if (!isSlow) {
    return null;
  }
  return (
    <Row aria-busy style={[styles.toast, style, { backgroundColor: colors.text }]}>
      <Spinner color="background" />
      <Text variant="bodySmall" color="background">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
