import { useTranslation } from 'react-i18next';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';

export function CategorySubscriptionsRow() {
  const { t } = useTranslation();
  return (
    <ScreenLinkRow
      routeName="CategorySubscriptions"
      icon="hand-left-outline"
      label={t('helpRequests.title')}
      description={t('helpRequests.rowHint')}
    />
  );
}
