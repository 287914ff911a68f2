import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

/** Replaces the verified badge while a user's isNameBeingChecked is true. */
export function NameCheckBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="hourglass-outline" label={t('profile.nameCheck.badge')} />;
}
