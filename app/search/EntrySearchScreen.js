import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { DataBankSearch } from '../../components/search/DataBankSearch';

/** The search that a condition tag opens. Unlike the Data Bank tab, it returns to the tag's post. */
export function EntrySearchScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('databank.title')} />}>
      <DataBankSearch initialText={route.params.searchText} />
    </Screen>
  );
}
