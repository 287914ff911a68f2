import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoFilterMatches } from '../lists/NoFilterMatches';
import { Button } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';
import { AskQueryButton } from './AskQueryButton';

/** The empty state of the Queries list. */
export function NoQueries({ filters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscribedCategories, ...otherParams } = filters.params;

  if (Object.values(otherParams).some((value) => value !== undefined)) {
    return <NoFilterMatches title={t('queries.noMatches')} onClear={filters.clearFilters} />;
  }
  if (subscribedCategories) {
    return (
      <StatusMessage icon="hand-left-outline" title={t('queries.noneForYou')}>
        <Button
          label={t('helpRequests.change')}
          variant="secondary"
          onPress={() => navigation.navigate('CategorySubscriptions')}
        />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage icon="chatbubbles-outline" title={t('queries.empty')}>
      <AskQueryButton />
    </StatusMessage>
  );
}
