import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Field } from '../form/Field';
import { useFormField } from '../form/useFormField';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function DisclaimerField() {
  const { t } = useTranslation();
  const {
    value: isChecked,
    onChange,
    errorMessage,
    containerRef,
  } = useFormField({
    name: 'disclaimerAccepted',
    validate: (isAccepted) => (isAccepted ? undefined : t('auth.fields.disclaimerRequired')),
  });
  const uncheckedColor = errorMessage ? 'danger' : 'textSecondary';

  return (
    <Field ref={containerRef} errorMessage={errorMessage}>
      <Card
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('auth.fields.disclaimer')}
        accessibilityHint={errorMessage}
        background={errorMessage ? 'dangerSoft' : 'surface'}
        border={errorMessage ? 'danger' : 'border'}
        style={styles.card}
        onPress={() => onChange(!isChecked)}
      >
        <Row gap="md" isTopAligned>
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={28}
            color={isChecked ? 'primary' : uncheckedColor}
          />
          <Text variant="bodySmall">{t('auth.fields.disclaimer')}</Text>
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: SPACING.md, borderWidth: 2 } });
