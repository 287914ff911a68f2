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

function ConditionResults({ searchText, excludedCodes, onSelect }) {
  const { t } = useTranslation();
  const result = useConditionSearch(searchText);

  if (searchText === '') {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {t('queries.conditions.hint')}
      </Text>
    );
  }
  if (!result.data) {
    return result.isError ? <LoadFailure result={result} isCompact /> : <Spinner />;
  }

  const conditions = result.data.filter(({ code }) => !excludedCodes.includes(code));
  if (conditions.length === 0) {
    return (
      <StatusMessage icon="search-outline" title={t('queries.conditions.noMatches')} isCompact />
    );
  }
  return (
    <Column>
      {conditions.map((condition) => (
        <ActionRow key={condition.code} label={condition.title} onPress={() => onSelect(condition)}>
          <Badge label={condition.code} />
        </ActionRow>
      ))}
    </Column>
  );
}

export function ConditionSheet({ excludedCodes, onSelect }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [inputText, setInputText] = useState('');
  const searchText = useSearchText(inputText);

  function handleSelect(condition) {
    closeSheet();
    onSelect(condition);
  }

  return (
    <Sheet title={t('queries.conditions.add')} isFullHeight>
      <SearchField
        label={t('queries.conditions.search')}
        value={inputText}
        onChangeText={setInputText}
        autoFocus
      />
      <ConditionResults
        searchText={searchText}
        excludedCodes={excludedCodes}
        onSelect={handleSelect}
      />
    </Sheet>
  );
}
