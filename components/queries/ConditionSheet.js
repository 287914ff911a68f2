import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConditionSearch } from '../../api/conditions';
import { useCloseSheet } from '../../context/SheetContext';
import { useSearchText } from '../../hooks/useSearchText';
import { Sheet } from '../sheets/Sheet';
import { ActionRow } from '../ui/ActionRow';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Flex';
import { LoadFailure } from '../ui/LoadFailure';
import { SearchField } from '../ui/SearchField';
import { Spinner } from '../ui/Spinner';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';

function ConditionResults({ searchText, selectedCodes, onSelect }) {
  const { t } = useTranslation();
  const result = useConditionSearch(searchText);

  if (searchText === '') {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {t('queries.conditions.hint')}
      </Text>
    );
  }
  const conditions = result.data;
  // Placeholder data belongs to the previous searchText, so it cannot show that nothing matches.
  if (!conditions || (result.isPlaceholderData && conditions.length === 0)) {
    return result.isError ? <LoadFailure result={result} isCompact /> : <Spinner />;
  }
  if (conditions.length === 0) {
    return (
      <StatusMessage icon="search-outline" title={t('queries.conditions.noMatches')} isCompact />
    );
  }
  return (
    <Column>
      {conditions.map((condition) => (
        <ActionRow
          key={condition.code}
          label={condition.title}
          description={selectedCodes.includes(condition.code) && t('search.conditionAdded')}
          onPress={() => onSelect(condition)}
        >
          <Badge label={condition.code} />
        </ActionRow>
      ))}
    </Column>
  );
}

export function ConditionSheet({ selectedCodes, onSelect }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [inputText, setInputText] = useState('');
  const searchText = useSearchText(inputText);

  function handleSelect(condition) {
    closeSheet();
    if (!selectedCodes.includes(condition.code)) {
      onSelect(condition);
    }
  }

  return (
    <Sheet title={t('queries.conditions.add')} isFullHeight onCancel={closeSheet}>
      <SearchField
        label={t('queries.conditions.search')}
        value={inputText}
        onChangeText={setInputText}
        autoFocus
      />
      <ConditionResults
        searchText={searchText}
        selectedCodes={selectedCodes}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
