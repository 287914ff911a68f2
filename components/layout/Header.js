import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useMaxFontScale } from '../ui/fontScale';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

// At fontScale 1, the widest title and its actions need these widths.
const MIN_HEADER_WIDTH = 280;
const MIN_LARGE_HEADER_WIDTH = 312;

/** The bar at the top of a screen. `children` are its actions. */
export function Header({ title, leading, isLarge, children }) {
  const maxFontScale = useMaxFontScale(isLarge ? MIN_LARGE_HEADER_WIDTH : MIN_HEADER_WIDTH);
  return (
    <View style={styles.header}>
      {leading}
      <Text
        role="heading"
        variant={isLarge ? 'display' : 'heading'}
        color={isLarge ? 'primary' : 'text'}
        maxFontSizeMultiplier={maxFontScale}
        style={[styles.title, !leading && styles.inset]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a pushed screen. `isModal` shows a close button instead of a back button. */
export function BackHeader({ isModal, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={isModal ? 'close' : 'chevron-back'}
      size={26}
      color="primary"
      label={isModal ? t('common.close') : t('common.back')}
      onPress={navigation.goBack}
    />
  );
  return <Header leading={backButton} {...props} />;
}

export function HeaderTextButton(props) {
  const maxFontScale = useMaxFontScale(MIN_HEADER_WIDTH);
  return (
    <View style={styles.inset}>
      <TextButton maxFontScale={maxFontScale} {...props} />
    </View>
  );
}

export function HeaderCaption({ children }) {
  const maxFontScale = useMaxFontScale(MIN_HEADER_WIDTH);
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={maxFontScale}
      style={styles.inset}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
  inset: { paddingHorizontal: SPACING.md },
});
