import { useTranslation } from 'react-i18next';
import { PointList } from '../../components/about/PointList';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Title } from '../../components/ui/Title';

const ICON_BY_POINT = {
  judgement: 'person-outline',
  diligence: 'search-outline',
  context: 'eye-off-outline',
  audience: 'shield-checkmark-outline',
};

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('about.disclaimer.title')} />}>
      <ScrollContent>
        <Title>{t('about.disclaimer.heading')}</Title>
        <PointList textKey="about.disclaimer.points" iconByPoint={ICON_BY_POINT} tone="neutral" />
      </ScrollContent>
    </Screen>
  );
}
