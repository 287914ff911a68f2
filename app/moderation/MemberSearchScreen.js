import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSearch } from '../../api/moderation';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Toolbar } from '../../components/layout/Toolbar';
import { PaginatedList } from '../../components/lists/PaginatedList';
import { UserHeading } from '../../components/moderation/UserHeading';
import { UserStatusBadge } from '../../components/moderation/UserStatusBadge';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { SearchField } from '../../components/ui/SearchField';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useSearchText } from '../../hooks/useSearchText';
import { describeRegistration, describeUserStatus } from '../../utils/labels';
import { joinLabel } from '../../utils/text';

function UserCard({ user }) {
  const navigation = useNavigation();
  const registration = describeRegistration(user);

  return (
    <Card
      aria-label={joinLabel(user.name, describeUserStatus(user), registration)}
      onPress={() => navigation.navigate('MemberDetail', { userId: user.id })}
    >
      <UserHeading user={user}>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </UserHeading>
      <Row isWrapping>
        <UserStatusBadge user={user} />
        <Text variant="caption" color="textSecondary">
          {registration}
        </Text>
      </Row>
    </Card>
  );
}

function renderUser({ item }) {
  return <UserCard user={item} />;
}

export function MemberSearchScreen() {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const searchText = useSearchText(inputText);
  const usersResult = useUserSearch(searchText);

  return (
    <Screen header={<BackHeader title={t('moderation.members.title')} />}>
      <Toolbar>
        <SearchField
          label={t('moderation.members.search')}
          value={inputText}
          onChangeText={setInputText}
        />
      </Toolbar>
      <PaginatedList
        result={usersResult}
        renderItem={renderUser}
        filterKey={searchText}
        emptyState={
          <StatusMessage icon="people-outline" title={t('moderation.members.noMatches')} />
        }
      />
    </Screen>
  );
}
