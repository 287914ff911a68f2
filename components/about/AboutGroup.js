import { useTranslation } from 'react-i18next';
import { Group } from '../ui/Group';
import { ScreenLinkRow } from '../ui/ScreenLinkRow';

export function AboutGroup() {
  const { t } = useTranslation();
  return (
    <Group title={t('about.title')}>
      <ScreenLinkRow
        routeName="Disclaimer"
        icon="information-circle-outline"
        label={t('about.disclaimer.title')}
      />
      <ScreenLinkRow
        routeName="CommunityRules"
        icon="people-outline"
        label={t('about.rules.title')}
      />
      <ScreenLinkRow
        routeName="Privacy"
        icon="help-buoy-outline"
        label={t('about.privacy.title')}
      />
    </Group>
  );
}
