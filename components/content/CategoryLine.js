import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

/** The line above a title. `children` appear at its end. */
export function CategoryLine({ categoryName, detail, children }) {
  const { t } = useTranslation();
  return (
    <Row isSpread>
      <Row isFlexible isWrapping style={styles.labels}>
        <Text variant="caption" color="primary" isBold>
          {categoryName ?? t('content.uncategorised')}
        </Text>
        {detail && (
          <Row gap="xs" style={styles.detail}>
            <Text aria-hidden variant="caption" color="textSecondary">
              ·
            </Text>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </Row>
        )}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { columnGap: 6, rowGap: 0 },
  detail: { flexShrink: 1 },
});
