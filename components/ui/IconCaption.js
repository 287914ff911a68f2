import { StyleSheet } from 'react-native';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function IconCaption({ icon, iconColor = 'textSecondary', children }) {
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={16} color={iconColor} />
      <Text variant="caption" color="textSecondary">
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 } });
