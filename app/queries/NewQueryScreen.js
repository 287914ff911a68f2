import { QueryForm } from '../../components/queries/QueryForm';
import { usePushPermission } from '../../hooks/usePush';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useCurrentUser } from '../../store/sessionStore';

export function NewQueryScreen({ route }) {
  const { careSetting } = useCurrentUser();
  const { replaceScreen } = useScreenExit();
  const { requestPermission } = usePushPermission();
  const title = route.params?.title ?? '';

  function handleSaved(query) {
    replaceScreen('QueryDetail', { queryId: query.id });
    requestPermission();
  }

  return (
    <QueryForm
      initialValues={{ title, body: '', categoryId: null, conditionTags: [], careSetting }}
      onSaved={handleSaved}
    />
  );
}
