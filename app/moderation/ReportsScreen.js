import { useReportedTargetList } from '../../api/moderation';
import { QueueScreen } from '../../components/moderation/QueueScreen';
import { ReportedTargetCard } from '../../components/moderation/ReportedTargetCard';

function renderReportedTarget({ item }) {
  return <ReportedTargetCard key={item.targetId} reportedTarget={item} />;
}

export function ReportsScreen() {
  const result = useReportedTargetList();
  return (
    <QueueScreen textKey="moderation.reports" result={result} renderItem={renderReportedTarget} />
  );
}
