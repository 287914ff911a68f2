import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { BottomBar } from '../layout/BottomBar';
import { Screen } from '../layout/Screen';
import { Form } from './Form';
import { FormScrollContext } from './FormScrollContext';

/** A scrolling form whose `footer` stays above the keyboard, with the cursor above both. */
export function FormScreen({ submission, header, footer, children }) {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <Form submission={submission}>
        <FormScrollContext value={scrollRef}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight - insets.bottom + SPACING.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        </FormScrollContext>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
