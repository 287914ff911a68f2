import { useTranslation } from 'react-i18next';
import { useQueryList } from '../../api/queries';
import { QueryFilterBar } from '../../components/queries/QueryFilterBar';
import { QueryList } from '../../components/queries/QueryList';
import { PostSearchScreen } from '../../components/search/PostSearchScreen';

function QueryResults({ params, ...props }) {
  return <QueryList result={useQueryList(params)} {...props} />;
}

export function QuerySearchScreen() {
  const { t } = useTranslation();
  return (
    <PostSearchScreen
      title={t('queries.title')}
      textKey="search.queries"
      FilterBar={QueryFilterBar}
      Results={QueryResults}
    />
  );
}
