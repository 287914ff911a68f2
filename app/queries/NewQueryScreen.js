import { QueryForm } from '../../components/queries/QueryForm';
import { usePushPermission } from '../../hooks/usePush';
import { useCurrentUser } from '../../store/sessionStore';

export function NewQueryScreen({ navigation, route }) {
  const { careSetting } = useCurrentUser();
  const { requestPermission } = usePushPermission();

  function handleSaved(query) {
    navigation.replace('QueryDetail', { queryId: query.id });
    requestPermission();
  }

  return (
    <QueryForm
      initialValues={{
        title: '',
        body: '',
        categoryId: null,
        conditionTags: [],
        careSetting,
        ...route.params?.initialValues,
      }}
      onSaved={handleSaved}
    />
  );
}
