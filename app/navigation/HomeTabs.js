import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useWaitingCaseCount } from '../../api/moderation';
import { TabBar } from '../../components/layout/TabBar';
import { useOpenPendingTarget } from '../../hooks/useOpenPendingTarget';
import { ProfileScreen } from '../account/ProfileScreen';
import { BookmarksScreen } from '../bookmarks/BookmarksScreen';
import { DataBankScreen } from '../databank/DataBankScreen';
import { HubListScreen } from '../hub/HubListScreen';
import { QueryListScreen } from '../queries/QueryListScreen';

const Tab = createBottomTabNavigator();

const TAB_OPTIONS = { headerShown: false };

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function HomeTabs() {
  const { t } = useTranslation();
  const waitingCaseCount = useWaitingCaseCount();
  useOpenPendingTarget();

  return (
    <Tab.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen
        name="Queries"
        component={QueryListScreen}
        options={{ title: t('queries.title'), icon: 'chatbubbles' }}
      />
      <Tab.Screen
        name="DataBank"
        component={DataBankScreen}
        options={{ title: t('databank.title'), icon: 'library' }}
      />
      <Tab.Screen
        name="Hub"
        component={HubListScreen}
        options={{ title: t('hub.title'), icon: 'school' }}
      />
      <Tab.Screen
        name="Bookmarks"
        component={BookmarksScreen}
        options={{ title: t('bookmarks.title'), icon: 'bookmark' }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{
          title: t('profile.title'),
          icon: 'person-circle',
          badgeCount: waitingCaseCount,
          badgeLabel: t('moderation.waiting', { count: waitingCaseCount }),
        }}
      />
    </Tab.Navigator>
  );
}
