import { useIsModerator } from '../../store/sessionStore';
import { BlockedUsersScreen } from '../account/BlockedUsersScreen';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { EditProfileScreen } from '../account/EditProfileScreen';
import { MyPostsScreen } from '../account/MyPostsScreen';
import { RegistrationScreen } from '../account/RegistrationScreen';
import { SecurityScreen } from '../account/SecurityScreen';
import { CpdLogScreen } from '../cpd/CpdLogScreen';
import { EditCpdRecordScreen } from '../cpd/EditCpdRecordScreen';
import { NewCpdRecordScreen } from '../cpd/NewCpdRecordScreen';
import { EntryDetailScreen } from '../databank/EntryDetailScreen';
import { CategorySubscriptionsScreen } from '../helpRequests/CategorySubscriptionsScreen';
import { EditHubItemScreen } from '../hub/EditHubItemScreen';
import { HubItemDetailScreen } from '../hub/HubItemDetailScreen';
import { NewHubItemScreen } from '../hub/NewHubItemScreen';
import { MemberProfileScreen } from '../members/MemberProfileScreen';
import { ApplicantsScreen } from '../moderation/ApplicantsScreen';
import { AuditLogScreen } from '../moderation/AuditLogScreen';
import { CategoriesScreen } from '../moderation/CategoriesScreen';
import { HiddenEntriesScreen } from '../moderation/HiddenEntriesScreen';
import { MemberDetailScreen } from '../moderation/MemberDetailScreen';
import { MemberSearchScreen } from '../moderation/MemberSearchScreen';
import { ModerationScreen } from '../moderation/ModerationScreen';
import { RegistrationChecksScreen } from '../moderation/RegistrationChecksScreen';
import { ReportsScreen } from '../moderation/ReportsScreen';
import { NewNoticeScreen } from '../notices/NewNoticeScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { EditQueryScreen } from '../queries/EditQueryScreen';
import { NewQueryScreen } from '../queries/NewQueryScreen';
import { QueryDetailScreen } from '../queries/QueryDetailScreen';
import { EditReplyScreen } from '../replies/EditReplyScreen';
import { EntrySearchScreen } from '../search/EntrySearchScreen';
import { HubSearchScreen } from '../search/HubSearchScreen';
import { QuerySearchScreen } from '../search/QuerySearchScreen';
import { HomeTabs } from './HomeTabs';
import { MemberSync } from './MemberSync';
import { EMAIL_SCREENS, PUBLIC_SCREENS } from './sharedScreens';
import { POST_FORM_OPTIONS, Stack, STACK_OPTIONS } from './stack';

const MODERATOR_SCREENS = (
  <>
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Applicants" component={ApplicantsScreen} />
    <Stack.Screen name="RegistrationChecks" component={RegistrationChecksScreen} />
    <Stack.Screen name="MemberSearch" component={MemberSearchScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="Categories" component={CategoriesScreen} />
    <Stack.Screen name="HiddenEntries" component={HiddenEntriesScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </>
);

export function MemberNavigator() {
  const isModerator = useIsModerator();

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="QueryDetail" component={QueryDetailScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="HubItemDetail" component={HubItemDetailScreen} />
        <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
        <Stack.Screen name="EntrySearch" component={EntrySearchScreen} />
        <Stack.Screen name="HubSearch" component={HubSearchScreen} />
        <Stack.Screen name="QuerySearch" component={QuerySearchScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Registration" component={RegistrationScreen} />
        <Stack.Screen name="MyPosts" component={MyPostsScreen} />
        <Stack.Screen name="CpdLog" component={CpdLogScreen} />
        <Stack.Screen name="Security" component={SecurityScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Group screenOptions={POST_FORM_OPTIONS}>
          <Stack.Screen name="CategorySubscriptions" component={CategorySubscriptionsScreen} />
          <Stack.Screen name="NewQuery" component={NewQueryScreen} />
          <Stack.Screen name="EditQuery" component={EditQueryScreen} />
          <Stack.Screen name="EditReply" component={EditReplyScreen} />
          <Stack.Screen name="NewNotice" component={NewNoticeScreen} />
          <Stack.Screen name="NewHubItem" component={NewHubItemScreen} />
          <Stack.Screen name="EditHubItem" component={EditHubItemScreen} />
          <Stack.Screen name="NewCpdRecord" component={NewCpdRecordScreen} />
          <Stack.Screen name="EditCpdRecord" component={EditCpdRecordScreen} />
        </Stack.Group>
        {isModerator && MODERATOR_SCREENS}
        {EMAIL_SCREENS}
        {PUBLIC_SCREENS}
      </Stack.Navigator>
      <MemberSync />
    </>
  );
}
