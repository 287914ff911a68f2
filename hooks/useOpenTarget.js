import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens what a bookmark, notification or app link refers to. */
export function useOpenTarget() {
  const navigation = useNavigation();

  return function openTarget({ targetType, targetId }) {
    switch (targetType) {
      case 'query':
        return navigation.navigate('QueryDetail', { queryId: targetId });
      case 'databank':
        return navigation.navigate('EntryDetail', { entryId: targetId });
      case 'hub':
        return navigation.navigate('HubItemDetail', { hubItemId: targetId });
      case 'user':
        return navigation.popTo('Home', { screen: 'Profile' });
      default:
        return navigation.navigate('Notifications');
    }
  };
}
