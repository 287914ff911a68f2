import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

/** Renders nothing when `visibility` is `visible`. */
export function VisibilityBadge({ visibility }) {
  const { t } = useTranslation();
  if (visibility === 'visible') {
    return null;
  }
  return <Badge tone="warning" icon="eye-off" label={t(`moderation.visibility.${visibility}`)} />;
}
