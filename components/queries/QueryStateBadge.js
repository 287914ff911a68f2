import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const BADGE_PROPS_BY_STATE = {
  open: { tone: 'info' },
  resolved: { tone: 'success', icon: 'checkmark-circle' },
};

export function QueryStateBadge({ state }) {
  const { t } = useTranslation();
  return <Badge label={t(`enums.QueryState.${state}`)} {...BADGE_PROPS_BY_STATE[state]} />;
}
