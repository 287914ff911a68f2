import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

function ConditionTag({ condition: { code, title } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = `${code} ${title}`;

  return (
    <Touchable
      aria-label={t('search.searchFor', { label })}
      style={styles.tag}
      onPress={() => navigation.navigate('EntrySearch', { searchText: title })}
    >
      <Badge label={label} icon="search" style={styles.badge} />
    </Touchable>
  );
}

export function ConditionTags({ conditions }) {
  if (conditions.length === 0) {
    return null;
  }
  return (
    <Row isWrapping style={styles.tags}>
      {conditions.map((condition) => (
        <ConditionTag key={condition.code} condition={condition} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { rowGap: 0, marginVertical: -SPACING.xs },
  tag: { maxWidth: '100%' },
  badge: { minHeight: 34 },
});
