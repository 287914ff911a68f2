import { useTranslation } from 'react-i18next';
import { useModerationSummary, useWaitingCaseCount } from '../../api/moderation';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { joinLabel } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';

export function ModerationRow() {
  const { t } = useTranslation();
  const summaryResult = useModerationSummary();
  useRefetchOnFocus(summaryResult);

  const waitingCount = useWaitingCaseCount();
  const label = t('moderation.title');
  const waitingLabel = waitingCount > 0 && t('moderation.waiting', { count: waitingCount });

  return (
    <ScreenLinkRow
      routeName="Moderation"
      icon="shield-outline"
      label={label}
      aria-label={joinLabel(label, waitingLabel)}
      accessory={waitingLabel && <Badge tone="primary" label={waitingLabel} />}
    />
  );
}
