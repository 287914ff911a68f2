import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilters } from '../../hooks/useFilters';
import { useSearchText } from '../../hooks/useSearchText';
import { BackHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { Toolbar } from '../layout/Toolbar';
import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';

function NoSearchMatches({ title, filters }) {
  const { t } = useTranslation();
  return (
    <StatusMessage icon="search-outline" title={title} isCompact>
      {filters.isFiltered && (
        <Button
          label={t('common.clearFilters')}
          variant="secondary"
          onPress={filters.clearFilters}
        />
      )}
    </StatusMessage>
  );
}

/**
 * Searches one kind of post. Its filters are separate from its tab's, which would hide results.
 * The route params `searchText` and `filters` are optional initial values.
 *
 * @param {object} props
 * @param {string} props.textKey The group that holds its `field`, `hint` and `noMatches` texts.
 * @param {React.ComponentType} props.Results Lists the posts for its `params` in a PaginatedList.
 */
export function PostSearchScreen({ title, textKey, FilterBar, Results }) {
  const { t } = useTranslation();
  const { searchText: initialText = '', filters: initialParams } = useRoute().params ?? {};
  const [inputText, setInputText] = useState(initialText);
  const searchText = useSearchText(inputText);
  const filters = useFilters(initialParams);

  return (
    <Screen header={<BackHeader title={title} />}>
      <Toolbar isAboveChips>
        <SearchField
          label={t(`${textKey}.field`)}
          value={inputText}
          onChangeText={setInputText}
          autoFocus={initialText === ''}
        />
      </Toolbar>
      <FilterBar filters={filters} />
      {searchText ? (
        <Results
          params={{ ...filters.params, q: searchText }}
          filterKey={`${filters.filterKey}:${searchText}`}
          emptyState={<NoSearchMatches title={t(`${textKey}.noMatches`)} filters={filters} />}
        />
      ) : (
        <ScrollContent>
          <Text variant="bodySmall" color="textSecondary">
            {t(`${textKey}.hint`)}
          </Text>
        </ScrollContent>
      )}
    </Screen>
  );
}
