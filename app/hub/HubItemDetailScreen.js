import { useTranslation } from 'react-i18next';
import { useHubItemDetail } from '../../api/hub';
import { BookmarkButton } from '../../components/bookmarks/BookmarkButton';
import { Byline } from '../../components/content/Byline';
import { DetailFallback } from '../../components/content/DetailFallback';
import { ShareButton } from '../../components/content/ShareButton';
import { useAddToCpdAction } from '../../components/cpd/useAddToCpdAction';
import { HubItemLabels } from '../../components/hub/HubItemLabels';
import { HubItemMenu } from '../../components/hub/HubItemMenu';
import { BackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { NavigationRow } from '../../components/ui/ActionRow';
import { BodyText } from '../../components/ui/BodyText';
import { Card } from '../../components/ui/Card';
import { Group } from '../../components/ui/Group';
import { ScreenLinkRow } from '../../components/ui/ScreenLinkRow';
import { Title } from '../../components/ui/Title';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { buildHubItemSummary } from '../../utils/summaries';
import { getHostName } from '../../utils/urls';

function HubItemContent({ hubItem }) {
  const { t } = useTranslation();
  const { url } = hubItem;
  const addToCpdAction = useAddToCpdAction('hub', hubItem);
  return (
    <>
      <HubItemLabels hubItem={hubItem} />
      <Title selectable>{hubItem.title}</Title>
      <Byline author={hubItem.author} createdAt={hubItem.createdAt} editedAt={hubItem.editedAt} />
      <Card>
        <BodyText text={hubItem.summary} />
      </Card>
      <Group>
        {url && (
          <ScreenLinkRow
            routeName="Browser"
            params={{ url }}
            icon="globe-outline"
            label={t('hub.openLink')}
            description={getHostName(url)}
          />
        )}
        <NavigationRow {...addToCpdAction} />
      </Group>
    </>
  );
}

export function HubItemDetailScreen({ route }) {
  const { t } = useTranslation();
  const { hubItemId } = route.params;
  const hubItemResult = useHubItemDetail(hubItemId);
  const hubItem = hubItemResult.data;
  useRefetchOnFocus(hubItemResult);

  const header = (
    <BackHeader title={t('hub.title')}>
      {hubItem && (
        <>
          <BookmarkButton targetType="hub" target={hubItem} />
          <ShareButton buildText={() => buildHubItemSummary(hubItem)} />
          <HubItemMenu hubItem={hubItem} />
        </>
      )}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <ScrollContent result={hubItemResult}>
        {hubItem ? (
          <HubItemContent hubItem={hubItem} />
        ) : (
          <DetailFallback result={hubItemResult} targetType="hub" targetId={hubItemId} />
        )}
      </ScrollContent>
    </Screen>
  );
}
