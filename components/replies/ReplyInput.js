import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { LIMITS } from '../../api/generated/constraints';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useIsOnline } from '../../store/connectivityStore';
import { countCharacters } from '../../utils/text';
import { validateText } from '../../utils/validation';
import { FieldError } from '../form/FieldError';
import { SubmissionFeedback } from '../form/SubmissionFeedback';
import { useFormField } from '../form/useFormField';
import { BottomBar } from '../layout/BottomBar';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CONTROL_SIZE = 48;
// Fractions of windowHeight, so that the input and SendButton fit above the keyboard.
const MAX_HEIGHT_RATIO = 0.18;
const MAX_ERROR_HEIGHT_RATIO = 0.16;

function SendButton({ submission }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={t('queries.reply.send')}
      aria-busy={submission.isPending}
      isWrite
      onPress={submission.submitForm}
      style={[styles.sendButton, { backgroundColor: colors.primaryFill }]}
    >
      {submission.isPending ? (
        <Spinner color="onPrimary" />
      ) : (
        <Icon name="arrow-up" size={24} color="onPrimary" />
      )}
    </Touchable>
  );
}

function ComposerHint({ body }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const length = countCharacters(body);
  const { maxLength } = LIMITS.ReplyBody;
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  };

  if (!isOnline) {
    return (
      <Text {...textProps}>
        {length > 0 ? t('queries.reply.offlineWithDraft') : t('queries.reply.offline')}
      </Text>
    );
  }
  if (length === 0) {
    return null;
  }
  return (
    <Row isSpread>
      <Text {...textProps}>{t('queries.reply.reminder')}</Text>
      <Text
        {...textProps}
        color={length > maxLength ? 'danger' : 'textSecondary'}
        style={styles.counter}
      >
        {t('forms.counter', { length, maxLength })}
      </Text>
    </Row>
  );
}

export function ReplyInput({ submission, isQueryAuthor }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const { value, onChange, errorMessage } = useFormField({
    name: 'body',
    validate: (body) => validateText(body, { limits: LIMITS.ReplyBody }),
  });

  return (
    <BottomBar>
      <SubmissionFeedback submission={submission} />
      {errorMessage && (
        <ScrollView style={{ maxHeight: windowHeight * MAX_ERROR_HEIGHT_RATIO }}>
          <FieldError message={errorMessage} />
        </ScrollView>
      )}
      <ComposerHint body={value} />
      <Row style={styles.inputRow}>
        <Input
          aria-label={t('queries.reply.label')}
          placeholder={
            isQueryAuthor ? t('queries.reply.placeholderForAuthor') : t('queries.reply.placeholder')
          }
          value={value}
          onChangeText={onChange}
          isInvalid={Boolean(errorMessage)}
          multiline
          hitSlop={SPACING.sm}
          frameStyle={styles.inputFrame}
          style={[styles.input, { maxHeight: windowHeight * MAX_HEIGHT_RATIO }]}
        />
        <SendButton submission={submission} />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  inputRow: { alignItems: 'flex-end' },
  inputFrame: { flex: 1, paddingVertical: SPACING.sm, borderRadius: CONTROL_SIZE / 2 },
  input: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  sendButton: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.chip,
  },
});
