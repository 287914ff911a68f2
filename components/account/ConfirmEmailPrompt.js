import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../constants/theme';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { useEmailConfirmation } from './useEmailConfirmation';

/** With `isBanner` it is fixed above a list, so it can be dismissed until the next launch. */
export function ConfirmEmailPrompt({ isBanner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unconfirmedEmail, isEmailChange, isMailConfigured } = useEmailConfirmation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!unconfirmedEmail || !isMailConfigured || isDismissed) {
    return null;
  }

  const maxFontScale = isBanner ? MAX_BAR_FONT_SCALE : undefined;
  const message = isEmailChange
    ? t('auth.confirmEmail.changePrompt', { email: unconfirmedEmail })
    : t('auth.confirmEmail.prompt', { email: unconfirmedEmail });

  return (
    <View style={isBanner && styles.banner}>
      <Notice
        tone="warning"
        icon="mail-unread"
        message={message}
        isBanner={isBanner}
        maxFontScale={maxFontScale}
      >
        <Row isWrapping style={styles.actions}>
          <TextButton
            label={t('auth.confirmEmail.title')}
            color="warning"
            maxFontScale={maxFontScale}
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
          {isBanner && (
            <TextButton
              label={t('auth.confirmEmail.dismiss')}
              color="warning"
              maxFontScale={maxFontScale}
              onPress={() => setIsDismissed(true)}
            />
          )}
        </Row>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.sm },
  actions: { columnGap: SPACING.xl, rowGap: 0 },
});
