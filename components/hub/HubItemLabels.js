import { getHubItemLabels } from '../../utils/hubLabels';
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
  const { type, area } = getHubItemLabels(hubItem);
  return (
    <Row isWrapping>
      <Badge label={type} {...BADGE_PROPS_BY_TYPE[hubItem.type]} />
      {area && (
        <Text variant="caption" color="textSecondary">
          {area}
        </Text>
      )}
    </Row>
  );
}
