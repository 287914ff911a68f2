import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/dates';
import { getAuthorName } from '../../utils/labels';
import { joinDetails, joinLabel } from '../../utils/text';
import { getHostName } from '../../utils/urls';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { HubItemLabels } from './HubItemLabels';

export const HubItemCard = memo(function HubItemCard({ post: hubItem, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [
    getAuthorName(hubItem.author),
    formatDate(hubItem.createdAt),
    hubItem.url && getHostName(hubItem.url),
  ];
  const label = joinLabel(
    hubItem.title,
    t(`enums.HubItemType.${hubItem.type}`),
    t(`enums.TherapeuticArea.${hubItem.therapeuticArea}`),
    ...details,
  );

  return (
    <Card
      aria-label={label}
      onPress={() => navigation.navigate('HubItemDetail', { hubItemId: hubItem.id })}
      {...props}
    >
      <HubItemLabels hubItem={hubItem} />
      <Text variant="cardTitle">{hubItem.title}</Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(...details)}
      </Text>
    </Card>
  );
});
