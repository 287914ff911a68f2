import { Badge } from '../ui/Badge';
import { Row } from '../ui/Flex';

export function ConditionTags({ conditions }) {
  if (conditions.length === 0) {
    return null;
  }
  return (
    <Row isWrapping>
      {conditions.map(({ code, title }) => (
        <Badge key={code} label={`${code} ${title}`} />
      ))}
    </Row>
  );
}
