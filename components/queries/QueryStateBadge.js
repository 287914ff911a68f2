import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const BADGE_PROPS_BY_STATE = {
  open: { tone: 'info' },
  resolved: { tone: 'success', icon: 'checkmark-circle' },
};

/** The badge is neutral unless `adviceStatus` is `current`. */
export function QueryStateBadge({ state, adviceStatus = 'current' }) {
  const { t } = useTranslation();
  const badgeProps = adviceStatus === 'current' && BADGE_PROPS_BY_STATE[state];
  return <Badge label={t(`enums.QueryState.${state}`)} {...badgeProps} />;
}
