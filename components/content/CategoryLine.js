import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

// The no-break space keeps the dot from starting a line.
const SEPARATOR = '\u00A0· ';

/** The line above a title. `children` appear at its end. */
export function CategoryLine({ categoryName, detail, children }) {
  const { t } = useTranslation();
  return (
    <Row isSpread>
      <Text variant="caption" color="textSecondary" style={styles.labels}>
        <Text variant="caption" color="primary" isBold>
          {categoryName ?? t('content.uncategorised')}
        </Text>
        {detail && (
          <>
            {SEPARATOR}
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </>
        )}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
