import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { NavigationRow } from '../ui/ActionRow';
import { Group } from '../ui/Group';
import { Text } from '../ui/Text';

export function SpellingSuggestions({ suggestions, onSelect }) {
  const { t } = useTranslation();

  function renderSuggestion(suggestion) {
    const label = (
      <Trans
        i18nKey="search.suggestion"
        values={{ suggestion }}
        components={{ emphasis: <Text color="primary" isBold /> }}
        tOptions={{ interpolation: { escapeValue: true } }}
        shouldUnescape
      />
    );
    return (
      <NavigationRow
        key={suggestion}
        icon="search"
        label={label}
        aria-label={t('search.suggestionLabel', { suggestion })}
        onPress={() => onSelect(suggestion)}
      />
    );
  }

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      <Group>{suggestions.map(renderSuggestion)}</Group>
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { paddingBottom: SPACING.md } });
