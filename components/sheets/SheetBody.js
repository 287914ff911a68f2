import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { Circle } from '../ui/Circle';
import { Row } from '../ui/Flex';
import { useHasLargeText } from '../ui/fontScale';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Title } from '../ui/Title';

// Below this window height at fontScale 1, `icon` would push a sheet's message out of view.
const MIN_ICON_WINDOW_HEIGHT = 600;

function SheetTitle({ title, onCancel }) {
  const { t } = useTranslation();
  return (
    <Row isSpread isWrapping>
      <Title>{title}</Title>
      {onCancel && (
        <View style={styles.cancelButton}>
          <TextButton label={t('common.cancel')} onPress={onCancel} />
        </View>
      )}
    </Row>
  );
}

/**
 * `footnote` and `footer` stay below the scrolling `children`. With large text they scroll too,
 * because they could fill the window.
 *
 * @param {object} props
 * @param {() => void} [props.onCancel] Adds Cancel beside `title`, for a sheet without a `footer`.
 */
export function SheetBody({ title, icon, tone = 'primary', onCancel, footnote, footer, children }) {
  const { colors } = useAppearance();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > SPACING.xs;
  const hasIcon = icon && windowHeight >= MIN_ICON_WINDOW_HEIGHT * fontScale;
  const borderTopColor = isOverflowing ? colors.border : colors.surface;

  const footerContent = (
    <>
      {footnote && (
        <Text variant="bodySmall" color="textSecondary">
          {footnote}
        </Text>
      )}
      {footer}
    </>
  );

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {hasIcon && <Circle size={52} tone={tone} icon={icon} />}
        <SheetTitle title={title} onCancel={onCancel} />
        {children}
        {hasLargeText && footerContent}
      </ScrollView>
      {footer && !hasLargeText && (
        <View style={[styles.content, styles.footer, { borderTopColor }]}>{footerContent}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  cancelButton: { marginVertical: -SPACING.sm },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
