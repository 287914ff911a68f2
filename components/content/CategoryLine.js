import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Flex';
import { useHasLargeText } from '../ui/fontScale';
import { Text } from '../ui/Text';

// The no-break space keeps the dot from starting a line.
const SEPARATOR = '\u00A0·';

// Below this window width at fontScale 1, a long word does not fit beside a badge or a date.
const MIN_TWO_COLUMN_WIDTH = 280;

/** The line above a title. `children` appear at its end, and wrap with it when text is large. */
export function CategoryLine({ categoryName, detail, children }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText(MIN_TWO_COLUMN_WIDTH);
  const labels = (
    <>
      <Text variant="caption" color="textSecondary">
        <Text variant="caption" color="primary" isBold>
          {categoryName ?? t('content.uncategorised')}
        </Text>
        {detail && !hasLargeText && SEPARATOR}
      </Text>
      {detail && (
        <Text variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );

  return (
    <Row isSpread isWrapping={hasLargeText} style={styles.line}>
      {hasLargeText ? (
        labels
      ) : (
        <Row gap="xs" isFlexible isWrapping style={styles.line}>
          {labels}
        </Row>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, detail: { flexGrow: 1 } });
