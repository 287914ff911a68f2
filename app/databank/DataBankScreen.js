import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { DataBankSearch } from '../../components/search/DataBankSearch';

export function DataBankScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('databank.title')} />}>
      <DataBankSearch />
    </Screen>
  );
}
