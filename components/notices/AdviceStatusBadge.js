import { useTranslation } from 'react-i18next';
import { ADVICE_STATUSES } from '../../constants/adviceStatuses';
import { Badge } from '../ui/Badge';

/** Renders nothing when `status` is `current`. */
export function AdviceStatusBadge({ status }) {
  const { t } = useTranslation();
  if (status === 'current') {
    return null;
  }
  return <Badge label={t(`enums.AdviceStatus.${status}`)} {...ADVICE_STATUSES[status]} />;
}
