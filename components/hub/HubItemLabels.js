import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

const BADGE_PROPS_BY_TYPE = {
  research: { tone: 'warning', icon: 'analytics' },
  guideline: { tone: 'info', icon: 'reader' },
  clinical_study: { tone: 'success', icon: 'flask' },
  other: { tone: 'neutral', icon: 'document-text' },
};

export function HubItemLabels({ hubItem }) {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      <Badge
        label={t(`enums.HubItemType.${hubItem.type}`)}
        {...BADGE_PROPS_BY_TYPE[hubItem.type]}
      />
      <Text variant="caption" color="textSecondary">
        {t(`enums.TherapeuticArea.${hubItem.therapeuticArea}`)}
      </Text>
    </Row>
  );
}
