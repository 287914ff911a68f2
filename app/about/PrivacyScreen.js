import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/about/ContactRow';
import { PointList } from '../../components/about/PointList';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Group } from '../../components/ui/Group';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';
import { Title } from '../../components/ui/Title';
import { useServices } from '../../context/ServicesContext';
import { getHostName } from '../../utils/urls';

const ICON_BY_POINT = {
  members: 'people-outline',
  moderators: 'shield-outline',
  phone: 'phone-portrait-outline',
  control: 'download-outline',
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { privacyNoticeUrl } = useServices().config.operator;

  return (
    <Screen header={<BackHeader title={t('about.privacy.title')} />}>
      <ScrollContent>
        <Title>{t('about.privacy.heading')}</Title>
        <PointList textKey="about.privacy.points" iconByPoint={ICON_BY_POINT} tone="info" />
        <Group>
          <ScreenLinkRow
            routeName="Browser"
            params={{ url: privacyNoticeUrl }}
            icon="document-text-outline"
            label={t('about.privacy.notice')}
            description={getHostName(privacyNoticeUrl)}
          />
          <ContactRow />
        </Group>
      </ScrollContent>
    </Screen>
  );
}
