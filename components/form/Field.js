import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { FieldError } from './FieldError';

/** The label, hint and error around a control. */
export function Field({ ref, label, hint, hintColor = 'textSecondary', errorMessage, children }) {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label && (
        <Row isSpread isWrapping style={styles.labelRow}>
          <Text variant="label">{label}</Text>
          {hint && (
            <Text variant="caption" color={hintColor}>
              {hint}
            </Text>
          )}
        </Row>
      )}
      {children}
      {errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, labelRow: { rowGap: 0 } });
