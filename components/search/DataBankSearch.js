import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/useSearchText';
import { Toolbar } from '../layout/Toolbar';
import { SearchField } from '../ui/SearchField';
import { CategoryChips } from './CategoryChips';
import { DataBankResults } from './DataBankResults';

export function DataBankSearch({ initialText = '' }) {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState(initialText);
  const [categoryId, setCategoryId] = useState();
  const searchText = useSearchText(inputText);

  return (
    <>
      <Toolbar isAboveChips>
        <SearchField label={t('search.advice')} value={inputText} onChangeText={setInputText} />
      </Toolbar>
      <CategoryChips categoryId={categoryId} onChange={setCategoryId} />
      <DataBankResults
        searchText={searchText}
        categoryId={categoryId}
        onSelectSuggestion={setInputText}
      />
    </>
  );
}
