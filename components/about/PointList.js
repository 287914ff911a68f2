import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Circle } from '../ui/Circle';
import { Decoration } from '../ui/Decoration';
import { Column, Row } from '../ui/Flex';
import { Group } from '../ui/Group';
import { Text } from '../ui/Text';

/** `iconByPoint` maps each key under `textKey`, which has a `title` and a `text`, to its icon. */
export function PointList({ textKey, iconByPoint, tone = 'primary' }) {
  const { t } = useTranslation();
  return (
    <Group>
      {Object.entries(iconByPoint).map(([pointName, icon]) => (
        <Row key={pointName} gap="md" isTopAligned style={styles.point}>
          <Decoration>
            <Circle size={40} tone={tone} icon={icon} />
          </Decoration>
          <Column isFlexible>
            <Text isBold>{t(`${textKey}.${pointName}.title`)}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t(`${textKey}.${pointName}.text`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ point: { paddingVertical: SPACING.lg } });
