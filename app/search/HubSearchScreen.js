import { useTranslation } from 'react-i18next';
import { useHubItemList } from '../../api/hub';
import { HubFilterBar } from '../../components/hub/HubFilterBar';
import { HubItemList } from '../../components/hub/HubItemList';
import { PostSearchScreen } from '../../components/search/PostSearchScreen';

function HubResults({ params, ...props }) {
  return <HubItemList result={useHubItemList(params)} {...props} />;
}

export function HubSearchScreen() {
  const { t } = useTranslation();
  return (
    <PostSearchScreen
      title={t('hub.title')}
      textKey="search.hub"
      FilterBar={HubFilterBar}
      Results={HubResults}
    />
  );
}
