import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Column } from './Flex';
import { Text } from './Text';

export function GroupTitle({ children }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.inset}>
      {children}
    </Text>
  );
}

/** A card of rows with dividers between them. */
export function Group({ title, footnote, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }

  return (
    <Column gap="sm" style={title && styles.titledGroup}>
      {title && <GroupTitle>{title}</GroupTitle>}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titledGroup: { marginTop: SPACING.xs },
  inset: { paddingHorizontal: SPACING.xs },
  card: { gap: 0, paddingVertical: 0 },
});
