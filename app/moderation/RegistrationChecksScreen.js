import { useRegistrationCheckList } from '../../api/moderation';
import { QueueScreen } from '../../components/moderation/QueueScreen';
import { RegistrationCheckCard } from '../../components/moderation/RegistrationCheckCard';

function renderCheck({ item }) {
  return <RegistrationCheckCard key={item.id} user={item} />;
}

export function RegistrationChecksScreen() {
  const result = useRegistrationCheckList();
  return <QueueScreen textKey="moderation.checks" result={result} renderItem={renderCheck} />;
}
