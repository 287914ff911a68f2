import { useTranslation } from 'react-i18next';
import { ContactRow } from '../../components/about/ContactRow';
import { PointList } from '../../components/about/PointList';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Group } from '../../components/ui/Group';
import { Title } from '../../components/ui/Title';

const ICON_BY_POINT = {
  emergencies: 'alarm-outline',
  confidentiality: 'lock-closed-outline',
  competence: 'ribbon-outline',
  respect: 'people-outline',
  abuse: 'hand-left-outline',
  advertising: 'megaphone-outline',
  reporting: 'flag-outline',
};

export function CommunityRulesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('about.rules.title')} />}>
      <ScrollContent>
        <Title>{t('about.rules.heading')}</Title>
        <PointList textKey="about.rules.points" iconByPoint={ICON_BY_POINT} />
        <Group>
          <ContactRow />
        </Group>
      </ScrollContent>
    </Screen>
  );
}
