import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useClockTick } from '../../store/clockStore';
import { formatAge } from '../../utils/dates';
import { getHubItemLabels } from '../../utils/hubLabels';
import { joinDetails } from '../../utils/text';
import { getHostName } from '../../utils/urls';
import { AskQueryButton } from '../queries/AskQueryButton';
import { Column } from '../ui/Flex';
import { PostPreviews } from './PostPreviews';
import { SearchStatus } from './SearchStatus';

/** Follows the entries of `search`, a useDataBankSearch result. */
export function SearchFooter({ search, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queries, queryParams, hubItems, relatedStatus, status } = search;
  // The row for relatedStatus already shows the same progress or failure.
  const hasStatus = status !== 'complete' && status !== relatedStatus;
  useClockTick();

  function describeQuery({ replyCount, createdAt }) {
    return joinDetails(t('queries.replyCount', { count: replyCount }), formatAge(createdAt));
  }

  function describeHubItem(hubItem) {
    return joinDetails(getHubItemLabels(hubItem).type, hubItem.url && getHostName(hubItem.url));
  }

  return (
    <Column gap="md" style={styles.footer}>
      <PostPreviews
        targetType="query"
        title={t('search.openQueries')}
        posts={queries}
        describePost={describeQuery}
        onSeeAll={() => navigation.navigate('QuerySearch', { searchText, filters: queryParams })}
      />
      <PostPreviews
        targetType="hub"
        title={t('hub.title')}
        posts={hubItems}
        describePost={describeHubItem}
        onSeeAll={() => navigation.navigate('HubSearch', { searchText })}
      />
      {hasStatus && <SearchStatus status={status} />}
      {status !== 'loading' && <AskQueryButton variant="secondary" />}
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
