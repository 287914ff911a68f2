import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
      <Badge label={label} icon="search" />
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

const styles = StyleSheet.create({ tags: { rowGap: 0 }, tag: { maxWidth: '100%' } });
